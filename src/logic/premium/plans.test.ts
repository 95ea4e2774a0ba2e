import { expect, test } from 'vitest';

import { getYearlySavingPct } from './plans';

test.each([
  { monthly: 14_900_000, yearly: 99_900_000, expected: 44 },
  { monthly: 10_000_000, yearly: 60_000_000, expected: 50 },
  { monthly: 10_000_000, yearly: 60_010_000, expected: 49 },
  { monthly: 10_000_000, yearly: 120_000_000, expected: null },
  { monthly: 10_000_000, yearly: 130_000_000, expected: null },
  { monthly: null, yearly: 99_900_000, expected: null },
])(
  'yearly saving is $expected for $monthly monthly and $yearly yearly',
  ({ monthly, yearly, expected }) => {
    const products = [
      { plan: 'monthly', priceMicros: monthly },
      { plan: 'yearly', priceMicros: yearly },
    ];
    expect(getYearlySavingPct(products)).toBe(expected);
  },
);
