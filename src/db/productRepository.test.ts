import { expect, test } from 'vitest';

import { buildComparison, CHEAP_SOURCE, getTimeDaysAgo } from '../../test/support/history';
import { buildCalculation, TEST_TIME } from '../../test/support/records';
import { openSeededDatabase } from '../../test/support/seededDatabase';

import { findProductOverview, listProductEntries, renameProduct } from './productRepository';
import { calculations } from './schema';

function buildDailyCalculations(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildCalculation({ source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(index) }),
  );
}

test('a page never splits a comparison', async () => {
  const database = await openSeededDatabase([
    ...buildComparison(),
    ...buildComparison({ createdAt: getTimeDaysAgo(1) }),
  ]);

  const [entry] = await listProductEntries(database, 'mug', { offset: 1, limit: 1 });

  const createdAt = getTimeDaysAgo(1);
  expect(entry.calculations).toMatchObject([{ createdAt }, { createdAt }]);
});

test('a product whose calculations are all deleted has no overview', async () => {
  const database = await openSeededDatabase([buildCalculation({ deleted: true })]);

  expect(await findProductOverview(database, 'mug')).toBeNull();
});

test('each currency has its own trend, the most recent first', async () => {
  const database = await openSeededDatabase([
    buildCalculation({ source: CHEAP_SOURCE, createdAt: getTimeDaysAgo(1) }),
    buildCalculation({ source: CHEAP_SOURCE, inputs: { currency: 'USD' } }),
  ]);

  expect((await findProductOverview(database, 'mug')).trends).toMatchObject([
    { currency: 'USD', series: [{ calculations: [{ currency: 'USD' }] }] },
    { currency: 'BRL', series: [{ calculations: [{ currency: 'BRL' }] }] },
  ]);
});

test('a short history is charted in full', async () => {
  const database = await openSeededDatabase(buildDailyCalculations(200));

  const { trends } = await findProductOverview(database, 'mug');

  expect(trends[0].series[0].calculations).toHaveLength(200);
});

test('a long history is charted from a sample that keeps both ends', async () => {
  const database = await openSeededDatabase(buildDailyCalculations(2000));

  const [series] = (await findProductOverview(database, 'mug')).trends[0].series;

  expect(series.calculations.length).toBeLessThan(100);
  expect([series.first.createdAt, series.latest.createdAt]).toEqual([
    getTimeDaysAgo(1999),
    TEST_TIME,
  ]);
});

test('a rename marks only the rows of that product for sync', async () => {
  const database = await openSeededDatabase([
    buildCalculation(),
    buildCalculation({ productName: 'Plate' }),
  ]);
  await database.write({ tables: [] }, (session) =>
    session.update(calculations).set({ unsent: false }),
  );

  await renameProduct(database, 'mug', 'Xícara', TEST_TIME + 5);

  expect(await database.read((session) => session.select().from(calculations))).toMatchObject([
    { productName: 'Xícara', productKey: 'xicara', updatedAt: TEST_TIME + 5, unsent: true },
    { productName: 'Plate', updatedAt: TEST_TIME, unsent: false },
  ]);
});
