import { describe, expect, test } from 'vitest';

import { readCaseFile, runPricingCase } from '../../../scripts/pricingCases';
import { buildInputs, buildQuote, FEES } from '../../../test/support/records';
import { MAX_AMOUNT, MAX_COST_LINES, MAX_PRICE } from '../limits';

import { createQuote } from './quote';
import { isPossibleAsMarkup } from './suggestPrice';
import { getBilledWeight } from './weight';

const { cases, profiles } = readCaseFile('test/fixtures/pricing-cases.json');

test.each(cases)('reference case: $name', (pricingCase) => {
  expect(runPricingCase(pricingCase, profiles)).toEqual(pricingCase.expected);
});

test('a 6% card fee is taken from the price: keeping 100.00 takes 106.39', () => {
  const fees = { ...FEES.noFixed, commissionPct: 6 };

  const quote = buildQuote(fees, { productCost: 10_000, target: { kind: 'margin', value: 0 } });

  expect(quote.breakdown.price).toBe(10_639);
});

test('a 100% margin is impossible, but has a price as a markup', () => {
  const quote = buildQuote(FEES.basic, { target: { kind: 'margin', value: 100 } });

  expect(quote.status).toBe('impossible');
  expect(isPossibleAsMarkup(quote.model)).toBe(true);
});

test('the largest inputs give the exact price, within MAX_PRICE', () => {
  const lines = Array(MAX_COST_LINES).fill({ label: 'Duty', kind: 'pctOfCost', value: 100 });
  const inputs = buildInputs({
    productCost: MAX_AMOUNT,
    units: 1000,
    packagingCost: MAX_AMOUNT,
    shippingCost: MAX_AMOUNT,
    otherCosts: MAX_AMOUNT,
    adsPct: 98.99,
    target: { kind: 'markup', value: 1000 },
  });

  const { price } = createQuote({ type: 'custom', lines }, inputs).breakdown;

  // 31,013,000,000,000 / 0.0101, rounded up.
  expect(price).toBe(3_070_594_059_405_941);
  expect(price).toBeLessThan(MAX_PRICE);
});

describe('a lower price', () => {
  test('is offered when the ending crosses into a band with higher fees', () => {
    const { suggestion } = buildQuote(FEES.shopee, { productCost: 4300, rounding: 'whole' });

    expect(suggestion).toMatchObject({
      price: 9000,
      lowerPrice: { price: 7917, reason: 'withoutEnding' },
    });
  });

  test('is offered at the start of a band with lower fees', () => {
    const { suggestion } = buildQuote(FEES.dropsThenRises, { productCost: 5200 });

    expect(suggestion.lowerPrice).toEqual({ price: 7900, reason: 'lowerBand' });
  });

  test('is not offered when the ending stays in the same band', () => {
    const { suggestion } = buildQuote(FEES.shopee, { productCost: 3000, rounding: '.90' });

    expect(suggestion.lowerPrice).toBeNull();
  });
});

test('the ending is skipped when no price with it reaches the target', () => {
  const feeBands = [
    { minPrice: 0, maxPrice: 6950, fixedFee: 500 },
    { minPrice: 6951, maxPrice: null, fixedFee: 500, commissionPct: 90 },
  ];

  const { suggestion } = buildQuote(
    { ...FEES.basic, feeBands },
    { packagingCost: 200, rounding: '.90' },
  );

  expect(suggestion).toMatchObject({ price: 6912, isEndingSkipped: true });
});

describe('weight', () => {
  test('a 20 × 20 × 20 cm box of 500 g is billed as 1,334 g', () => {
    expect(getBilledWeight(500, { length: 200, width: 200, height: 200 })).toBe(1334);
  });

  test('is required by a shipping table', () => {
    expect(buildQuote(FEES.mercadoLivre)).toEqual({ status: 'weightRequired' });
  });

  test('past the last row names the heaviest accepted product', () => {
    expect(buildQuote(FEES.amazon, { weightGrams: 21_981 })).toEqual({
      status: 'overweight',
      maxGrams: 21_980,
    });
  });
});

describe('a currency without cents', () => {
  const inputs = { currency: 'CLP', productCost: 499_000, rounding: '.90' };

  test('has a whole price and whole lines, without an ending', () => {
    const { breakdown } = buildQuote(FEES.noFixed, inputs);

    expect(breakdown).toMatchObject({ price: 733_900, platformFees: 88_100, profit: 146_800 });
  });

  test('has no gap between bands that are one unit apart', () => {
    const feeBands = [
      { minPrice: 0, maxPrice: 733_800, fixedFee: 0 },
      { minPrice: 733_900, maxPrice: null, fixedFee: 0 },
    ];

    const { suggestion } = buildQuote({ ...FEES.noFixed, feeBands }, inputs);

    expect(suggestion).toMatchObject({ price: 733_900, hasBandWarning: false });
  });
});
