import { randomUUID } from 'node:crypto';

import { EMPTY_DRAFT } from '@/logic/calculator/draft';
import { foldText } from '@/logic/foldText';
import { MAX_AMOUNT } from '@/logic/limits';
import { toPlatformSource } from '@/logic/records/feeSource';

import { buildCalculation, buildStructure } from '../../support/records';

import { buildMarketplaces } from './app';

const DAY_MS = 24 * 60 * 60 * 1000;

export const TYPICAL_PRODUCT = {
  name: 'Garrafa térmica 1 L',
  platformName: 'Shopee',
  productCost: 3000,
  units: 1,
};

export const EXTREME_PRODUCT = {
  name: 'Conjunto de panelas antiaderentes com revestimento cerâmico e tampas de vidro 12',
  platformName: 'Shopee Loja Oficial de Utilidades do Lar',
  productCost: MAX_AMOUNT,
  units: 1000,
};

/** One product with a history, a saved comparison, a draft, and a fee rise for the margin check. */
export function buildAuditData({ name, platformName, productCost, units }) {
  const now = Date.now();
  const { shopee, mercadoLivre, tiktokShop, magalu } = buildMarketplaces();
  const mainProfile = { ...shopee, name: platformName, feesCheckedAt: now - 100 * DAY_MS };
  const comparisonGroupId = randomUUID();

  function buildEntry(profile, daysAgo, overrides = {}) {
    return buildCalculation({
      source: toPlatformSource(profile),
      inputs: { productCost: productCost - daysAgo * 5, units, weightGrams: 500 },
      productName: name,
      createdAt: now - daysAgo * DAY_MS,
      ...overrides,
    });
  }

  const [older, newer] = [buildEntry(mainProfile, 90), buildEntry(mainProfile, 2)];
  const comparison = [mainProfile, mercadoLivre, tiktokShop].map((profile) =>
    buildEntry(profile, 10, { comparisonGroupId, manualPrice: newer.resultPrice }),
  );
  const draft = {
    ...EMPTY_DRAFT,
    productName: name,
    productCost: (productCost / 100).toFixed(2),
    units: String(units),
    margin: '20',
    weight: '500',
  };
  return {
    seed: {
      profiles: [
        mainProfile,
        mercadoLivre,
        tiktokShop,
        { ...magalu, fees: { ...magalu.fees, commissionPct: 24 } },
      ],
      structures: [buildStructure()],
      calculations: [older, newer, buildEntry(magalu, 40), ...comparison],
      storedValues: { calculatorDrafts: { BRL: draft } },
    },
    productKey: encodeURIComponent(foldText(name)),
    pastedRows: `Product;Cost;Weight (g)\n${name};${draft.productCost};500\nMug;18.50;300\nLamp;abc;100`,
    olderId: older.id,
    newerId: newer.id,
    comparisonGroupId,
  };
}
