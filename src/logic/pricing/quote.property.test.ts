import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { isTargetReached, searchPrice } from '../../../test/support/priceSearch';
import { feesArbitrary, inputsArbitrary } from '../../../test/support/pricingArbitraries';
import { buildQuote } from '../../../test/support/records';

import { planDiscount } from './discount';
import { isOnTarget } from './suggestPrice';

const SEARCH_LIMIT = 12_000;
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 400);

function checkPricedQuotes(assertQuote) {
  fc.assert(
    fc.property(feesArbitrary, inputsArbitrary, (fees, inputs) => {
      const quote = buildQuote(fees, inputs);
      fc.pre(quote.status === 'priced');
      assertQuote(quote, fees, inputs);
    }),
    { numRuns: RUN_COUNT },
  );
}

test('the breakdown sums to the price', () => {
  checkPricedQuotes(({ breakdown }) => {
    const lines = [...breakdown.platformLines, ...breakdown.sellerLines];
    expect(lines.reduce((sum, line) => sum + line.amount, breakdown.profit)).toBe(breakdown.price);
  });
});

test('the suggested price reaches the target', () => {
  checkPricedQuotes(({ suggestion }, fees, inputs) => {
    expect(isTargetReached(fees, inputs, suggestion.price)).toBe(true);
  });
});

test('the suggestion agrees with a search over every cent', () => {
  checkPricedQuotes(({ suggestion }, fees, inputs) => {
    fc.pre(suggestion.price <= SEARCH_LIMIT);
    expect(suggestion).toMatchObject(searchPrice(fees, inputs, SEARCH_LIMIT));
  });
});

test('a lower price, where one is offered, reaches the target', () => {
  checkPricedQuotes(({ suggestion }, fees, inputs) => {
    fc.pre(suggestion.lowerPrice !== null);
    expect(isTargetReached(fees, inputs, suggestion.lowerPrice.price)).toBe(true);
  });
});

test('a planned list price is on target after its discount', () => {
  checkPricedQuotes(({ model, breakdown }) => {
    const { targetListPrice } = planDiscount(model, breakdown.price, 17.5);
    fc.pre(targetListPrice !== null);
    expect(isOnTarget(model, planDiscount(model, targetListPrice, 17.5).discounted.price)).toBe(
      true,
    );
  });
});
