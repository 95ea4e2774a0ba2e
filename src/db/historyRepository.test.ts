import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { toLocalDay } from '@/logic/dateRange';
import { EMPTY_FILTER } from '@/logic/history/historyFilter';
import { NO_PLATFORM_SOURCE } from '@/logic/records/feeSource';

import {
  buildComparison,
  CHEAP_SOURCE,
  EXPENSIVE_SOURCE,
  getTimeDaysAgo,
} from '../../test/support/history';
import { buildCalculation } from '../../test/support/records';
import { openSeededDatabase } from '../../test/support/seededDatabase';

import { countHistory, listHistoryProducts, listHistorySources } from './historyRepository';

function listProducts(database, filter = {}, page = { offset: 0, limit: 20 }) {
  return listHistoryProducts(database, { ...EMPTY_FILTER, ...filter }, page);
}

async function searchNames(names, searchText) {
  const database = await openSeededDatabase(
    names.map((productName) => buildCalculation({ productName })),
  );
  return (await listProducts(database, { searchText })).map(({ key }) => key);
}

test('names that differ in accents, case or spaces are one product', async () => {
  expect(await searchNames(['Relógio', 'relogio ', 'RELÓGIO'], '')).toEqual(['relogio']);
});

test.each(['Relógio', 'relogio ', 'RELÓGIO', 'log', 'azul relógio'])(
  'the search "%s" finds "Relógio azul"',
  async (searchText) => {
    expect(await searchNames(['Relógio azul', 'Caneca azul'], searchText)).toEqual([
      'relogio azul',
    ]);
  },
);

test.each(['%', '_', "'", '"', '\\'])('the search treats %s as plain text', async (character) => {
  expect(await searchNames([`a${character}b`, 'axb'], character)).toEqual([`a${character}b`]);
});

test('products that were saved together are in name order', async () => {
  expect(await searchNames(['b', 'c', 'a'], '')).toEqual(['a', 'b', 'c']);
});

test('23:30 on the 31st in São Paulo belongs to the 31st', async () => {
  const createdAt = Date.parse('2026-12-31T23:30:00-03:00');
  const database = await openSeededDatabase([buildCalculation({ createdAt })]);
  const listDay = (day) => listProducts(database, { range: { firstDay: day, lastDay: day } });

  expect(await listDay('2026-12-31')).toHaveLength(1);
  expect(await listDay('2027-01-01')).toHaveLength(0);
});

test('a comparison is one entry that shows its most profitable source', async () => {
  const database = await openSeededDatabase(buildComparison());

  expect(await listProducts(database)).toMatchObject([
    { entryCount: 1, entries: [{ primary: { sourceId: CHEAP_SOURCE.id } }] },
  ]);
});

test('a source filter keeps a comparison whole and shows that source', async () => {
  const database = await openSeededDatabase(buildComparison());

  const [{ entries }] = await listProducts(database, { source: EXPENSIVE_SOURCE });

  expect(entries[0].primary.sourceId).toBe(EXPENSIVE_SOURCE.id);
  expect(entries[0].calculations).toHaveLength(2);
});

test('each source is listed once, with its newest snapshot', async () => {
  const renamedSource = { ...CHEAP_SOURCE, snapshot: { ...CHEAP_SOURCE.snapshot, name: 'New' } };
  const database = await openSeededDatabase([
    buildCalculation({ source: renamedSource }),
    buildCalculation({ source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(1) }),
    buildCalculation({ source: NO_PLATFORM_SOURCE }),
    buildCalculation({ source: EXPENSIVE_SOURCE, deleted: true }),
  ]);

  expect(await listHistorySources(database)).toEqual([renamedSource, NO_PLATFORM_SOURCE]);
});

const SOURCES = [CHEAP_SOURCE, EXPENSIVE_SOURCE, NO_PLATFORM_SOURCE];

const entryArbitrary = fc
  .record({
    productName: fc.constantFrom('a', 'ab', 'b', 'bc', 'c'),
    createdAt: fc.nat(5).map(getTimeDaysAgo),
    sources: fc.subarray(SOURCES, { minLength: 1 }),
    deleted: fc.nat(5).map((value) => value === 0),
  })
  .map(({ sources, ...fields }) => {
    const id = randomUUID();
    const calculations =
      sources.length > 1
        ? buildComparison({ ...fields, sources, comparisonGroupId: id })
        : [buildCalculation({ ...fields, source: sources[0], id })];
    return { ...fields, id, sources, calculations };
  });

const filterArbitrary = fc.record({
  searchText: fc.constantFrom('', 'a', 'b'),
  source: fc.constantFrom(null, ...SOURCES),
  range: fc.constantFrom(null, { firstDay: '2027-01-04', lastDay: '2027-01-06' }),
});

/** The reference: filters, sorts and groups in memory. */
function getExpectedProducts(entries, { searchText, source, range }) {
  const isInRange = (day) => !range || (day >= range.firstDay && day <= range.lastDay);
  const matches = entries
    .filter((entry) => !entry.deleted && entry.productName.includes(searchText))
    .filter((entry) => !source || entry.sources.includes(source))
    .filter((entry) => isInRange(toLocalDay(entry.createdAt)))
    .sort(
      (left, right) =>
        right.createdAt - left.createdAt ||
        left.productName.localeCompare(right.productName) ||
        left.id.localeCompare(right.id),
    );
  return [...new Set(matches.map((entry) => entry.productName))].map((key) => {
    const ids = matches.filter((entry) => entry.productName === key).map(({ id }) => ({ id }));
    return { key, entryCount: ids.length, entries: ids.slice(0, 3) };
  });
}

function assertForAnyHistory(checkHistory) {
  const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 30, size: 'max' });
  return fc.assert(
    fc.asyncProperty(entriesArbitrary, filterArbitrary, async (entries, filter) => {
      const database = await openSeededDatabase(entries.flatMap((entry) => entry.calculations));
      await checkHistory(database, filter, getExpectedProducts(entries, filter));
    }),
  );
}

test('consecutive pages equal the reference for any filter', () =>
  assertForAnyHistory(async (database, filter, expectedProducts) => {
    const pages = await Promise.all(
      [0, 2, 4].map((offset) => listProducts(database, filter, { offset, limit: 2 })),
    );

    expect(pages.flat()).toMatchObject(expectedProducts);
  }));

test('the counts equal the reference for any filter', () =>
  assertForAnyHistory(async (database, filter, expectedProducts) => {
    expect(await countHistory(database, filter)).toEqual({
      productCount: expectedProducts.length,
      entryCount: expectedProducts.reduce((sum, product) => sum + product.entryCount, 0),
    });
  }));
