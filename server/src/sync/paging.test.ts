import { expect, it } from 'vitest';

import { MAX_SYNC_PAGE_BYTES, MAX_SYNC_RECORDS } from '@/logic/records/apiLimits';

import { FEES } from '../../../test/support/records';
import { buildChange, createTestServer } from '../../../test/support/server/testServer';

/** About 8 KB as JSON. */
const LARGE_FEES = {
  ...FEES.basic,
  shipping: {
    addedGrams: 0,
    priceFrom: Array.from({ length: 12 }, (_, index) => index),
    rows: Array.from({ length: 60 }, (_, index) => ({
      maxGrams: index + 1,
      fees: Array(12).fill(10_000_000),
    })),
  },
};

function buildChanges(count, overrides = {}) {
  return Array.from({ length: count }, () => buildChange(overrides));
}

/** Pushes `changes` with the first request, then follows the cursor to the last page. */
async function syncAllPages(server, token, changes = []) {
  const pages = [(await server.sendSync(token, changes)).body];
  while (pages.at(-1).more)
    pages.push((await server.sendSync(token, [], pages.at(-1).cursor)).body);
  return pages.map((page) => page.changes);
}

it('ends a page at the record limit', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const expectedPages = [buildChanges(MAX_SYNC_RECORDS), buildChanges(1)];
  for (const changes of expectedPages) await server.sendSync(token, changes);
  expect(await syncAllPages(server, token)).toEqual(expectedPages);
});

it('ends a page at the byte limit', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const changes = buildChanges(100, { fees: LARGE_FEES });
  await server.sendSync(token, changes);

  const pages = await syncAllPages(server, token);
  expect(pages).toHaveLength(2);
  expect(Buffer.byteLength(JSON.stringify(pages[0]))).toBeLessThanOrEqual(MAX_SYNC_PAGE_BYTES);
  expect(pages.flat()).toEqual(changes);
});

it('skips no record when a push arrives before the pull is complete', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const storedChanges = buildChanges(100, { fees: LARGE_FEES });
  await server.sendSync(token, storedChanges);

  const pages = await syncAllPages(server, token, [buildChange()]);
  expect(pages.flat().slice(0, 100)).toEqual(storedChanges);
});

it('returns every conflict winner in the first response, and other records after it', async () => {
  const server = createTestServer();
  const { token } = await server.signIn();
  const otherChange = buildChange();
  const winners = buildChanges(100, { fees: LARGE_FEES });
  await server.sendSync(token, [otherChange, ...winners]);

  const olderChanges = winners.map(({ id }) => buildChange({ id, updatedAt: 1 }));
  const [firstPage, secondPage] = await syncAllPages(server, token, olderChanges);
  expect(firstPage).toEqual(winners);
  expect(secondPage[0]).toEqual(otherChange);
});
