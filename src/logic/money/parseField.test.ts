import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_PRICE } from '../limits';

import { COST_CURRENCIES, getAmountStep } from './currency';
import { convertForeignCost } from './exchange';
import { formatAmount, formatDecimal, formatMoney, formatPlainNumber } from './formatNumber';
import { parseExchangeRate, parseMoney, parsePct, parsePrice, parseWeight } from './parseField';

const decimalMarks = fc.constantFrom(',', '.');

describe.each([',', '.'])('with the decimal mark "%s"', (mark) => {
  test.each([
    ['2,55', 255],
    ['2.55', 255],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['R$ 1.234,56', 123_456],
    ['1 234,56', 123_456],
    ['1\u00a0234,56 brl', 123_456],
    ['1.234.567', 123_456_700],
    [',5', 50],
    ['12,', 1200],
    ['0,500', 50],
    ['10000000', 1_000_000_000],
  ])('money "%s" is %i cents', (text, cents) => {
    expect(parseMoney(text, 'BRL', mark)).toEqual({ ok: true, value: cents });
  });

  test.each([
    ['', 'required'],
    ['-5', 'negative'],
    ['R$ -5', 'negative'],
    ['1e3', 'notANumber'],
    ['abc', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['12 34', 'notANumber'],
    ['20%', 'notANumber'],
    ['US$ 5', 'otherCurrency'],
    ['1234,567', 'tooManyDecimals'],
    ['10000000,01', 'tooLarge'],
  ])('money "%s" is refused as %s', (text, code) => {
    expect(parseMoney(text, 'BRL', mark).error.code).toBe(code);
  });

  test.each(['5,123', '5.123'])('rate "%s" is 5.123', (text) => {
    expect(parseExchangeRate(text, mark).value).toBe(5.123);
  });

  test('"20%" is 20', () => {
    expect(parsePct('20%', mark).value).toBe(20);
  });

  test('"1,5" kilograms is 1500 g', () => {
    expect(parseWeight('1,5', 'kg', mark).value).toBe(1500);
  });
});

test.each([
  ['1.234', ','],
  ['1,234', '.'],
])('"%s" is 1234.00 when the decimal mark is "%s"', (text, mark) => {
  expect(parseMoney(text, 'BRL', mark).value).toBe(123_400);
});

test.each([
  ['1,234', ','],
  ['1.234', '.'],
])('"%s" is ambiguous when the decimal mark is "%s"', (text, mark) => {
  expect(parseMoney(text, 'BRL', mark).error.code).toBe('ambiguousMark');
});

test('a currency without cents refuses decimals', () => {
  expect(parseMoney('10,5', 'CLP', ',').error.code).toBe('notWhole');
});

test('parsing undoes money formatting', () => {
  const amounts = fc.integer({ min: 100, max: MAX_PRICE });
  const formatters = fc.constantFrom(formatMoney, formatAmount);
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...COST_CURRENCIES),
      decimalMarks,
      formatters,
      (amount, currency, mark, formatCents) => {
        const cents = amount - (amount % getAmountStep(currency));
        expect(parsePrice(formatCents(cents, currency, mark), currency, mark).value).toBe(cents);
      },
    ),
    { numRuns: 1000 },
  );
});

test('parsing undoes percentage formatting', () => {
  fc.assert(
    fc.property(fc.nat(10_000), decimalMarks, (basisPoints, mark) => {
      const pct = basisPoints / 100;
      expect(parsePct(formatPlainNumber(pct, mark), mark).value).toBe(pct);
    }),
  );
});

test.each([
  [12.25, '12,3'],
  [-12.25, '−12,3'],
  [-0.04, '0,0'],
])('a margin of %d is shown as %s', (value, expectedText) => {
  expect(formatDecimal(value, 1, ',')).toBe(expectedText);
});

test('a foreign cost is rounded once, after its import charges', () => {
  // 9.99 × 5.123 × 1.6 = 81.886032
  expect(convertForeignCost({ amount: 999, rate: 5.123, importChargesPct: 60 }, 'BRL')).toBe(8189);
});
