import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { CHEAP_SOURCE, EXPENSIVE_SOURCE } from '../../../test/support/history';
import {
  buildCalculation,
  buildProfile,
  buildStructure,
  FEES,
} from '../../../test/support/records';
import {
  NO_PLATFORM_SOURCE,
  requiresWeight,
  toPlatformSource,
  toStructureSource,
} from '../records/feeSource';

import { listProfitSteps } from './profitChange';

function getChangeByCause(earlier, later) {
  const steps = listProfitSteps(
    buildCalculation({ source: CHEAP_SOURCE, ...earlier }),
    buildCalculation({ source: CHEAP_SOURCE, ...later }),
  );
  return Object.fromEntries(steps.map(({ cause, profitChange }) => [cause, profitChange]));
}

const TYPED_PRICE = { manualPrice: 10_000 };

test('equal calculations have no steps', () => {
  expect(getChangeByCause({}, {})).toEqual({});
});

test('at one price, each cost and fee has its own effect', () => {
  const later = {
    ...TYPED_PRICE,
    source: EXPENSIVE_SOURCE,
    inputs: { productCost: 4500, adsPct: 3 },
  };

  expect(getChangeByCause(TYPED_PRICE, later)).toEqual({
    goods: -500,
    otherCosts: -300,
    fees: -800,
  });
});

test('the commission on a higher price counts toward the price and not toward the fees', () => {
  expect(getChangeByCause(TYPED_PRICE, { manualPrice: 11_000 })).toEqual({ price: 880 });
});

test('a new target is separate from the repricing that covers a higher cost', () => {
  // Without fees, 40.00 at 20% sells at 50.00, 60.00 at 20% at 75.00, and 60.00 at 40% at 100.00.
  const source = NO_PLATFORM_SOURCE;
  const inputs = { productCost: 6000, target: { kind: 'margin', value: 40 } };

  expect(getChangeByCause({ source }, { source, inputs })).toEqual({
    goods: -2000,
    repricing: 2500,
    target: 2500,
  });
});

test('a new target has no effect on a typed price', () => {
  const inputs = { target: { kind: 'margin', value: 40 } };

  expect(getChangeByCause(TYPED_PRICE, { ...TYPED_PRICE, inputs })).toEqual({});
});

test('an earlier target that the later fees make impossible needs no repricing step', () => {
  const earlier = { inputs: { target: { kind: 'margin', value: 85 } } };

  expect(Object.keys(getChangeByCause(earlier, { source: EXPENSIVE_SOURCE }))).toEqual([
    'fees',
    'target',
  ]);
});

const calculationArbitrary = fc
  .record({
    source: fc.constantFrom(
      NO_PLATFORM_SOURCE,
      toStructureSource(buildStructure()),
      ...[FEES.shopee, FEES.tiktokShop, FEES.mercadoLivre, FEES.amazon].map((fees) =>
        toPlatformSource(buildProfile({ fees })),
      ),
    ),
    manualPrice: fc.option(fc.integer({ min: 1, max: 100_000 }), { freq: 2 }),
    weightGrams: fc.integer({ min: 1, max: 20_000 }),
    productCost: fc.integer({ min: 1, max: 50_000 }),
    units: fc.integer({ min: 1, max: 6 }),
    packagingCost: fc.nat(1000),
    shippingCost: fc.nat(1000),
    otherCosts: fc.nat(1000),
    adsPct: fc.nat(10),
    affiliatePct: fc.nat(10),
    rounding: fc.constantFrom('none', '.90'),
    target: fc.record({ kind: fc.constantFrom('margin', 'markup', 'profit'), value: fc.nat(40) }),
  })
  .map(({ source, manualPrice, weightGrams, ...inputs }) =>
    buildCalculation({
      source,
      manualPrice,
      inputs: { ...inputs, weightGrams: requiresWeight(source.snapshot) ? weightGrams : null },
    }),
  );

test('the steps add up to the difference in profit', () => {
  fc.assert(
    fc.property(calculationArbitrary, calculationArbitrary, (earlier, later) => {
      const total = listProfitSteps(earlier, later).reduce(
        (sum, step) => sum + step.profitChange,
        0,
      );

      expect(total).toBe(later.profit - earlier.profit);
    }),
  );
});
