import { CENTS_PER_UNIT, CURRENCY_SYMBOLS, hasCents, type Currency } from './currency';

export type DecimalMark = ',' | '.';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

export function getThousandsMark(decimalMark: DecimalMark): DecimalMark {
  return decimalMark === ',' ? '.' : ',';
}

/** Formats `scaledValue` / 10^`decimalCount` from its digits, so every safe integer is exact. */
function formatScaledInteger(scaledValue: number, decimalCount: number, mark: DecimalMark): string {
  const digits = String(Math.abs(scaledValue)).padStart(decimalCount + 1, '0');
  const splitIndex = digits.length - decimalCount;
  const integerPart = digits
    .slice(0, splitIndex)
    .replace(/\B(?=(\d{3})+$)/g, getThousandsMark(mark));
  const fractionPart = decimalCount > 0 ? mark + digits.slice(splitIndex) : '';
  return (scaledValue < 0 ? MINUS_SIGN : '') + integerPart + fractionPart;
}

/** Formats `value` with exactly `decimalCount` decimals, rounding half away from zero. */
export function formatDecimal(value: number, decimalCount: number, mark: DecimalMark): string {
  // toPrecision removes binary noise: 1.005 * 100 is 100.49999999999999.
  const scaledMagnitude = Number((Math.abs(value) * 10 ** decimalCount).toPrecision(15));
  return formatScaledInteger(Math.sign(value) * Math.round(scaledMagnitude), decimalCount, mark);
}

/** Formats `value` as it would be typed: no thousands marks and no trailing zeros. */
export function formatPlainNumber(value: number, mark: DecimalMark): string {
  return String(value).replace('.', mark);
}

/** Formats `cents` without the currency symbol, as in an input field. */
export function formatAmount(cents: number, currency: Currency, mark: DecimalMark): string {
  return hasCents(currency)
    ? formatScaledInteger(cents, 2, mark)
    : formatDecimal(cents / CENTS_PER_UNIT, 0, mark);
}

export function formatMoney(cents: number, currency: Currency, mark: DecimalMark): string {
  const sign = cents < 0 ? MINUS_SIGN : '';
  const amount = formatAmount(Math.abs(cents), currency, mark);
  return sign + CURRENCY_SYMBOLS[currency] + NO_BREAK_SPACE + amount;
}

export function formatWeight(grams: number, mark: DecimalMark): string {
  const isShorterInKilograms = grams >= 1000 && grams % 100 === 0;
  return isShorterInKilograms
    ? `${formatPlainNumber(grams / 1000, mark)}${NO_BREAK_SPACE}kg`
    : `${formatScaledInteger(grams, 0, mark)}${NO_BREAK_SPACE}g`;
}
