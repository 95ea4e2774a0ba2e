import { beforeEach, expect, test } from 'vitest';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { buildCalculation } from '../../test/support/records';
import { buildComparisonGroup } from '../../test/support/reportRecords';

import { deleteCalculations, insertCalculations } from './calculationRepository';
import { countScopeCalculations, listScopeIds, searchScopes } from './reportRepository';

const ALL_DATES = { kind: 'period', range: null };
const toTime = (localTime) => Date.parse(`${localTime}-03:00`);
const listIds = (calculations) => calculations.map(({ id }) => id);

const oldWatch = buildCalculation({
  productName: 'Relógio',
  createdAt: toTime('2026-12-31T23:30'),
});
const newWatch = buildCalculation({
  productName: 'RELOGIO',
  createdAt: toTime('2027-01-01T00:00'),
});
const comparison = buildComparisonGroup({ createdAt: toTime('2027-01-02T10:00') });
const batch = ['Água', 'Bolsa', 'Caneca 100%'].map((productName) =>
  buildCalculation({ productName, createdAt: toTime('2027-01-03T10:00') }),
);
const newestFirst = [...batch, ...comparison, newWatch, oldWatch];

let database;

beforeEach(async () => {
  database = await openNodeDatabase();
  await insertCalculations(database, [...newestFirst].reverse());
});

test.each([
  ['all dates', ALL_DATES, newestFirst],
  ['a calculation', { kind: 'calculation', calculationId: oldWatch.id }, [oldWatch]],
  [
    'a comparison',
    { kind: 'comparison', comparisonGroupId: comparison[0].comparisonGroupId },
    comparison,
  ],
  ['a product', { kind: 'product', productKey: 'relogio' }, [newWatch, oldWatch]],
  ['a batch', { kind: 'batch', savedAt: batch[0].createdAt }, batch],
  [
    'local days',
    { kind: 'period', range: { firstDay: '2026-12-01', lastDay: '2026-12-31' } },
    [oldWatch],
  ],
])('lists the scope of %s in report order', async (_, scope, expected) => {
  expect(await listScopeIds(database, scope, { offset: 0, limit: 100 })).toEqual(listIds(expected));
});

test('lists only the rows of the window', async () => {
  expect(await listScopeIds(database, ALL_DATES, { offset: 2, limit: 3 })).toEqual(
    listIds(newestFirst.slice(2, 5)),
  );
});

test('does not count deleted calculations', async () => {
  await deleteCalculations(database, [oldWatch.id], Date.now());
  expect(await countScopeCalculations(database, ALL_DATES)).toBe(newestFirst.length - 1);
});

test('a product search returns the newest calculation of each match', async () => {
  expect(await searchScopes(database, { kind: 'product', productText: 'LÓG', limit: 10 })).toEqual([
    newWatch,
  ]);
});

test('a comparison search returns one calculation per comparison', async () => {
  const results = await searchScopes(database, { kind: 'comparison', productText: '', limit: 10 });
  expect(results.map((result) => result.comparisonGroupId)).toEqual([
    comparison[0].comparisonGroupId,
  ]);
});

test('a search treats % as text', async () => {
  expect(
    await searchScopes(database, { kind: 'calculation', productText: '%', limit: 10 }),
  ).toEqual([batch[2]]);
});

test('a search keeps the newest matches within its limit', async () => {
  expect(await searchScopes(database, { kind: 'calculation', productText: '', limit: 3 })).toEqual(
    batch,
  );
});
