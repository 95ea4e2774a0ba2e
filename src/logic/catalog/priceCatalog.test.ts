import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildProfile, FEES, TEST_TIME } from '../../../test/support/records';
import { calculationSchema } from '../records/calculation';
import { toPlatformSource } from '../records/feeSource';

import { priceCatalog } from './priceCatalog';
import { DEFAULT_PRICE_CHOICES, listLowerPriceKeys, listPriceEntries } from './priceChoices';
import { toCalculation } from './priceEntry';

const MARKETPLACES = ['shopee', 'tiktokShop', 'amazon', 'mercadoLivre'];
const PRODUCT = {
  rowNumber: 2,
  productName: 'Mug',
  productCost: 5000,
  packagingCost: null,
  weightGrams: 500,
  marginPct: null,
  price: null,
};

async function priceProduct(overrides, feeNames = MARKETPLACES, rounding = 'none') {
  const sources = feeNames.map((name) =>
    toPlatformSource(buildProfile({ name, fees: FEES[name] })),
  );
  const options = { sources, currency: 'BRL', rounding, defaultMarginPct: 20 };
  const [priced] = await priceCatalog([{ ...PRODUCT, ...overrides }], options, async () => {});
  return priced;
}

function listCalculations(priced, choices = {}) {
  return listPriceEntries(priced, { ...DEFAULT_PRICE_CHOICES, ...choices }).map((entry) =>
    calculationSchema.parse(toCalculation(entry, randomUUID(), TEST_TIME)),
  );
}

test('each platform gets its suggested price, in the order of the platforms', async () => {
  const { sourcePrices } = await priceProduct({});
  expect(sourcePrices.map(({ price }) => price)).toEqual([10607, 8236, 9547, 9675]);
});

test("a row's own margin replaces the default", async () => {
  const { sourcePrices } = await priceProduct({ productCost: 4500, marginPct: 38 }, ['basic']);
  expect(sourcePrices[0].price).toBe(10000);
});

test('platforms are ranked at the current price', async () => {
  expect((await priceProduct({ price: 9990 })).best).toMatchObject({
    sharedPrice: 9990,
    profit: 3192,
    sources: [{ snapshot: { name: 'tiktokShop' } }],
  });
});

test('without a current price, the shared price is the lowest suggestion', async () => {
  expect((await priceProduct({})).best.sharedPrice).toBe(8236);
});

test('tied platforms are all best', async () => {
  expect((await priceProduct({}, ['basic', 'basic'])).best.sources).toHaveLength(2);
});

test('a product without a weight is saved only on platforms that need none', async () => {
  const calculations = listCalculations(await priceProduct({ weightGrams: null }));
  expect(calculations.map(({ sourceSnapshot }) => sourceSnapshot.name)).toEqual([
    'shopee',
    'tiktokShop',
  ]);
});

test('the suggestion is saved by default, and not as a typed price', async () => {
  expect(listCalculations(await priceProduct({ price: 9990 }, ['shopee']))).toMatchObject([
    { resultPrice: 10607, manualPrice: null, comparisonGroupId: null },
  ]);
});

test('a kept current price is saved as a typed price', async () => {
  const priced = await priceProduct({ price: 9990 }, ['shopee']);
  expect(listCalculations(priced, { basis: 'current' })).toMatchObject([
    { manualPrice: 9990, suggestedPrice: 10607, profit: 1991 },
  ]);
});

test('a chosen lower-band price is saved beside the suggestion', async () => {
  const priced = await priceProduct({ productCost: 4300 }, ['shopee'], 'whole');
  const lowerPriceKeys = new Set(listLowerPriceKeys(priced, 'suggested'));
  expect(listCalculations(priced, { lowerPriceKeys })).toMatchObject([
    { resultPrice: 7917, suggestedPrice: 9000 },
  ]);
});

test('an impossible margin saves nothing', async () => {
  expect(listCalculations(await priceProduct({ marginPct: 95 }, ['basic']))).toEqual([]);
});
