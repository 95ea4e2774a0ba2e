import { millisecondsInHour } from 'date-fns/constants';

import { NO_PLATFORM_SOURCE } from '@/logic/records/feeSource';

import { buildCalculation, TEST_TIME } from '../support/records';

import { calculatePrice, expect, fillFields, getText, openApp, test } from './support/app';
import { openHistory, runEntryAction } from './support/history';

// The dev backend's rates are dated 4 January: 5.40 for USD, 0.75 for CNY and 6.00 for EUR.

function createCacheSeed(ageInHours) {
  const fetchedAt = TEST_TIME - ageInHours * millisecondsInHour;
  const cachedRate = { base: 'USD', quote: 'BRL', rate: 5, date: '2027-01-07', fetchedAt };
  return { storedValues: { rateCache: [cachedRate] } };
}

async function enterForeignCost(page) {
  await page.getByRole('switch', { name: 'Cost in another currency' }).click();
  await fillFields(page, { 'Product cost': '10.00', 'Desired margin': '20' });
}

async function expectConvertedCost(page, amount) {
  await expect(getText(page, 'Converted cost:')).toHaveText(`Converted cost: R$ ${amount}`);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_TIME));

test("acceptance 8: offline, yesterday's rate is used and labelled with its date", async ({
  page,
  context,
}) => {
  await openApp(page, createCacheSeed(24));
  await context.setOffline(true);

  await enterForeignCost(page);

  await expect(getText(page, 'Offline. Using the saved rate of Jan 7, 2027.')).toBeVisible();
  await calculatePrice(page, {});
  await expect(page.getByTestId('result-price')).toContainText('62.50');
  await expect(getText(page, '(rate of Jan 7, 2027)')).toBeVisible();
});

test('a rate cached 11 hours ago is used without a request', async ({ page }) => {
  await openApp(page, createCacheSeed(11));
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await enterForeignCost(page);
  await expectConvertedCost(page, '50.00');
  expect(requestUrls.filter((url) => url.includes('/rates'))).toEqual([]);
});

test("a rate cached 13 hours ago is replaced by the backend's", async ({ page }) => {
  await openApp(page, createCacheSeed(13));
  await enterForeignCost(page);
  await expect(getText(page, 'Rate of Jan 4, 2027')).toBeVisible();
  await expectConvertedCost(page, '54.00');
});

for (const [currencyName, expectedCost] of [
  ['Chinese yuan', '7.50'],
  ['Euro', '60.00'],
]) {
  test(`converts a cost in ${currencyName}`, async ({ page }) => {
    await openApp(page);
    await enterForeignCost(page);
    await page.getByRole('button', { name: /^Cost currency/ }).click();
    await page.getByRole('radio', { name: currencyName }).click();
    await expectConvertedCost(page, expectedCost);
  });
}

test('offline with no cached rate, the seller types one', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await enterForeignCost(page);
  await expect(getText(page, 'No rate is available')).toBeVisible();
  await fillFields(page, { 'Exchange rate': '5.25' });
  await expectConvertedCost(page, '52.50');
});

test('import charges are added to the converted cost', async ({ page }) => {
  await openApp(page);
  await enterForeignCost(page);
  await fillFields(page, { 'Import charges': '10' });
  await expectConvertedCost(page, '59.40');
});

test("a re-run converts the cost at today's rate", async ({ page }) => {
  const foreignCost = {
    amount: 1000,
    currency: 'USD',
    rate: 4,
    rateDate: '2026-06-01',
    importChargesPct: 0,
  };
  await openHistory(page, {
    calculations: [buildCalculation({ source: NO_PLATFORM_SOURCE, inputs: { foreignCost } })],
  });
  await runEntryAction(page, 'Re-run with today’s inputs');
  await expectConvertedCost(page, '54.00');
});
