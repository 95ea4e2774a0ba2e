import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { feesArbitrary } from '../../../test/support/pricingArbitraries';
import {
  buildInputs,
  buildProfile,
  buildQuote,
  FEES,
  TEST_TIME,
} from '../../../test/support/records';
import { getUnroundedProfit } from '../pricing/profitCurve';
import { toPlatformSource } from '../records/feeSource';

import { compareSources } from './compareSources';
import { createComparisonCalculations } from './savedComparison';
import { getVerdict } from './verdict';
import { listWinnerRanges } from './winnerRanges';

const MARKETPLACES = ['shopee', 'mercadoLivre', 'tiktokShop', 'amazon'];

function compareFees(feeNames, typedPrice, inputs = {}) {
  const sources = feeNames.map((name) =>
    toPlatformSource(buildProfile({ name, fees: FEES[name] })),
  );
  return compareSources(
    sources,
    buildInputs({ productCost: 5000, weightGrams: 500, ...inputs }),
    typedPrice,
  );
}

test('rows are ranked by profit at the shared price', () => {
  const { rows } = compareFees(MARKETPLACES, 9990);

  expect(
    rows.map(({ source, quote }) => [
      source.snapshot.name,
      quote.suggestion.price,
      quote.breakdown.profit,
    ]),
  ).toEqual([
    ['tiktokShop', 8236, 3192],
    ['amazon', 9547, 2286],
    ['mercadoLivre', 9675, 2206],
    ['shopee', 10_607, 1991],
  ]);
});

test('the shared price defaults to the lowest suggested price', () => {
  expect(compareFees(MARKETPLACES, null).sharedPrice).toBe(8236);
});

test('a source that cannot reach the target is still priced at the shared price', () => {
  const { rows } = compareFees(['sixty', 'basic'], 20_000, {
    target: { kind: 'margin', value: 45 },
  });

  expect(rows[1].quote).toMatchObject({ suggestion: null, breakdown: { profit: 3000 } });
});

test.each([
  [{ kind: 'winner', lead: 906 }, MARKETPLACES, 9990, {}],
  [{ kind: 'tie' }, ['basic', 'basic', 'sixty'], 9990, {}],
  [{ kind: 'allLose' }, MARKETPLACES, 5000, {}],
  [{ kind: 'weightRequired' }, MARKETPLACES, 9990, { weightGrams: null }],
])('the verdict can be %j', (expectedVerdict, feeNames, price, inputs) => {
  expect(getVerdict(compareFees(feeNames, price, inputs).rows)).toMatchObject(expectedVerdict);
});

test('a saved comparison records the platforms that the product is too heavy for', () => {
  const { rows } = compareFees(['shopee', 'amazon'], 9990, { weightGrams: 30_000 });

  const calculations = createComparisonCalculations(rows, {
    productName: 'Desk',
    createdAt: TEST_TIME,
    createId: randomUUID,
  });

  expect(calculations).toMatchObject([
    { overweightPlatforms: [{ name: 'amazon', maxGrams: 21_980 }] },
  ]);
});

test('the winner changes where 12% + 5.00 becomes cheaper than 18%', () => {
  const models = [FEES.basic, FEES.magalu].map((fees) => buildQuote(fees).model);

  expect(listWinnerRanges(models, { minPrice: 5000, maxPrice: 12_000 })).toEqual([
    { minPrice: 5000, maxPrice: 8333, winnerIndexes: [1] },
    { minPrice: 8334, maxPrice: 12_000, winnerIndexes: [0] },
  ]);
});

test('no source earns more than the winner of a range, at any price in it', () => {
  fc.assert(
    fc.property(
      fc.array(feesArbitrary, { minLength: 2, maxLength: 4 }),
      fc.integer({ min: 1, max: 5000 }),
      (feeSchedules, price) => {
        const models = feeSchedules.map((fees) => buildQuote(fees, { weightGrams: 500 }).model);
        const ranges = listWinnerRanges(models, { minPrice: 1, maxPrice: 5000 });
        const [winnerIndex] = ranges.find((range) => price <= range.maxPrice).winnerIndexes;
        const profits = models.map((model) => Number(getUnroundedProfit(model, price)));
        expect(profits[winnerIndex]).toBe(Math.max(...profits));
      },
    ),
  );
});
