import * as fc from 'fast-check';

import { buildInputs } from './records';

const pctUpTo = (max) => fc.nat(max * 100).map((basisPoints) => basisPoints / 100);
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const ascendingPrices = (maxLength) =>
  fc
    .uniqueArray(fc.integer({ min: 1, max: 4000 }), { maxLength })
    .map((prices) => [0, ...prices.sort((left, right) => left - right)]);

const bandFees = fc.record({
  fixedFee: fc.nat(900),
  commissionPct: optional(pctUpTo(45)),
  isGap: fc.nat(4).map((value) => value === 0),
});

const feeBands = fc
  .tuple(ascendingPrices(4), fc.array(bandFees, { minLength: 5, maxLength: 5 }))
  .map(([startPrices, fees]) =>
    startPrices.flatMap((minPrice, index) => {
      const { isGap, ...bandCharges } = fees[index];
      const maxPrice = index + 1 < startPrices.length ? startPrices[index + 1] - 1 : null;
      return isGap ? [] : [{ minPrice, maxPrice, ...bandCharges }];
    }),
  );

const shippingTable = fc
  .tuple(ascendingPrices(2), fc.array(fc.nat(600), { minLength: 3, maxLength: 3 }))
  .map(([priceFrom, fees]) => ({
    addedGrams: 0,
    priceFrom,
    rows: [{ maxGrams: null, fees: fees.slice(0, priceFrom.length) }],
  }));

/** Small amounts, so that band edges, gaps and caps fall near the prices that the inputs produce. */
export const feesArbitrary = fc.noBias(
  fc.record({
    commissionPct: pctUpTo(30),
    fixedFee: fc.nat(500),
    extraPct: pctUpTo(8),
    feeBands,
    minCommission: optional(fc.nat(400)),
    serviceFee: optional(fc.record({ pct: pctUpTo(8), cap: fc.nat(150) })),
    shipping: optional(shippingTable),
    lowPriceCap: optional(fc.record({ below: fc.nat(2000), pct: pctUpTo(50) })),
  }),
);

export const inputsArbitrary = fc
  .noBias(
    fc.record({
      productCost: fc.integer({ min: 1, max: 600 }),
      packagingCost: fc.nat(100),
      units: fc.integer({ min: 1, max: 2 }),
      weightGrams: fc.constant(500),
      adsPct: pctUpTo(5),
      rounding: fc.constantFrom('none', '.90', '.99', 'whole'),
      target: fc.oneof(
        fc.record({ kind: fc.constant('margin'), value: fc.oneof(fc.constant(0), pctUpTo(60)) }),
        fc.record({ kind: fc.constant('markup'), value: pctUpTo(120) }),
        fc.record({ kind: fc.constant('profit'), value: fc.nat(500) }),
      ),
    }),
  )
  .map(buildInputs);
