import { randomUUID } from 'node:crypto';

import { compareSources } from '@/logic/comparison/compareSources';
import { createComparisonCalculations } from '@/logic/comparison/savedComparison';
import { MAX_AMOUNT, MAX_COST_LINES, MAX_FEE_BANDS, MAX_UNITS } from '@/logic/limits';
import { toPlatformSource, toStructureSource } from '@/logic/records/feeSource';
import { findEnclosingScope } from '@/logic/reportScope';

import { buildInputs, buildProfile, buildStructure, FEES, TEST_TIME } from './records';

export const SPECIAL_NAMES = [
  '=1+1',
  '<img src=x onerror=alert(1)>',
  'Pão & Café "Nº 1" 🎁',
  'a/b',
  'Abcdefghij'.repeat(8),
];

export const FOREIGN_COST_INPUTS = {
  productCost: 3240,
  foreignCost: {
    amount: 500,
    currency: 'USD',
    rate: 5.4,
    rateDate: '2027-01-04',
    importChargesPct: 20,
  },
};

export function getScopeOfKind(kind, calculation) {
  return kind === 'period' ? { kind, range: null } : findEnclosingScope(kind, calculation);
}

export function buildSource(name, fees = FEES.basic, badgeColor = 'blue') {
  return toPlatformSource(buildProfile({ name, fees, badgeColor }));
}

/** Defaults to four marketplaces at 99.90, where TikTok Shop is first and Shopee is last. */
export function buildComparisonGroup({
  sources = [
    buildSource('Shopee', FEES.shopee, 'coral'),
    buildSource('Mercado Livre', FEES.mercadoLivre, 'yellow'),
    buildSource('TikTok Shop', FEES.tiktokShop, 'pink'),
    buildSource('Amazon', FEES.amazon, 'slate'),
  ],
  inputs = { productCost: 5000, weightGrams: 500 },
  sharedPrice = 9990,
  productName = 'Mug',
  createdAt = TEST_TIME,
} = {}) {
  const { rows } = compareSources(sources, buildInputs(inputs), sharedPrice);
  return createComparisonCalculations(rows, { productName, createdAt, createId: randomUUID });
}

// The records that take the most room on a page.

export const LARGEST_INPUTS = {
  productCost: MAX_AMOUNT,
  foreignCost: { ...FOREIGN_COST_INPUTS.foreignCost, amount: 154_320_988 },
  units: MAX_UNITS,
  packagingCost: MAX_AMOUNT,
  shippingCost: MAX_AMOUNT,
  otherCosts: MAX_AMOUNT,
  adsPct: 10.25,
  affiliatePct: 10.25,
  weightGrams: 1234,
};

export function buildLargestPlatform() {
  const feeBands = Array.from({ length: MAX_FEE_BANDS }, (_, index) => ({
    minPrice: index * 50_000_000,
    maxPrice: (index + 1) * 50_000_000 - 1,
    commissionPct: 14.25,
    fixedFee: MAX_AMOUNT,
  }));
  return buildSource('W'.repeat(40), {
    ...FEES.mercadoLivre,
    feeBands,
    extraPct: 4.25,
    minCommission: MAX_AMOUNT,
    serviceFee: { pct: 6.25, cap: MAX_AMOUNT },
    lowPriceCap: { below: MAX_AMOUNT, pct: 50 },
  });
}

export function buildLargestStructure() {
  const lines = Array(MAX_COST_LINES).fill({
    label: 'W'.repeat(30),
    kind: 'pctOfPrice',
    value: 1.25,
  });
  return toStructureSource(buildStructure({ name: 'W'.repeat(40), lines }));
}
