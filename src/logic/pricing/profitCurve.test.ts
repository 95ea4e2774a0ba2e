import { expect, test } from 'vitest';

import { buildQuote, FEES } from '../../../test/support/records';

import { findBreakEvenPrice, planDiscount } from './discount';
import { findPriceTrap, listDropPrices } from './profitCurve';
import { listProfitZones } from './profitZones';

const getShopeeModel = (productCost) => buildQuote(FEES.shopee, { productCost }).model;

test.each([8000, 8777])('%i is in the trap above 79.99 for a cost of 40.00', (price) => {
  expect(findPriceTrap(getShopeeModel(4000), price)).toEqual({
    betterPrice: 7999,
    betterProfit: 1949,
    recoveryPrice: 8778,
  });
});

test.each([7999, 8778])('%i is outside the trap for a cost of 40.00', (price) => {
  expect(findPriceTrap(getShopeeModel(4000), price)).toBeNull();
});

test('profit drops at each band edge with higher fees', () => {
  expect(listDropPrices(getShopeeModel(4000))).toEqual([7999, 9999, 19_999]);
});

test('a cost of 55.00 loses money below 74.38 and again from 80.00 to 82.55', () => {
  const zones = listProfitZones(getShopeeModel(5500), { minPrice: 1, maxPrice: 15_000 });

  expect(zones.filter((zone) => zone.kind === 'loss')).toEqual([
    { kind: 'loss', minPrice: 1, maxPrice: 7437 },
    { kind: 'loss', minPrice: 8000, maxPrice: 8255 },
  ]);
});

test('discount room ends at the nearest loss, not at the lowest break-even price', () => {
  expect(findBreakEvenPrice(getShopeeModel(5500), 9500)).toBe(8256);
});

test('a discount is charged the fees of the band that it lands in', () => {
  const { discounted } = planDiscount(getShopeeModel(4000), 8200, 15);

  expect(discounted).toMatchObject({ price: 6970, platformFees: 1844, profit: 1126 });
});

test('the list price for a 10% discount leaves the suggested price', () => {
  expect(planDiscount(getShopeeModel(3000), 5750, 10).targetListPrice).toBe(6389);
});
