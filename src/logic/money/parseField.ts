import {
  MAX_AMOUNT,
  MAX_BOX_SIDE_MILLIMETERS,
  MAX_EXCHANGE_RATE,
  MAX_PCT,
  MAX_PRICE,
  MAX_WEIGHT_GRAMS,
} from '../limits';
import { createFailure, createSuccess } from '../result';

import {
  COST_CURRENCIES,
  CURRENCY_SYMBOLS,
  getAmountStep,
  hasCents,
  type Currency,
} from './currency';
import { EXCHANGE_RATE_DECIMALS } from './exchange';
import type { DecimalMark } from './formatNumber';
import { parseScaledInteger, type ParsedNumber } from './parseNumber';

export type WeightUnit = 'g' | 'kg';

interface Bounds {
  max?: number;
  isZeroAllowed?: boolean;
}

const NUMBER_WITH_UNIT = /^([^\d.,]*)(.*[\d.,])([^\d.,]*)$/;

/** Splits "R$ 5" or "5 kg" into its number and its lower-case unit. A sign stays on the number. */
function splitUnit(text: string): { numberText: string; unit: string } {
  const match = NUMBER_WITH_UNIT.exec(text);
  if (!match) return { numberText: text, unit: '' };
  const [, prefix = '', numberText = '', suffix = ''] = match;
  if (/[-−–(]/.test(prefix)) return { numberText: `-${numberText}`, unit: '' };
  return { numberText, unit: (prefix + suffix).replace(/\s/g, '').toLowerCase() };
}

function isCurrencyUnit(unit: string, currency: Currency): boolean {
  const symbol = CURRENCY_SYMBOLS[currency].toLowerCase();
  const isBareSign = (unit === '$' || unit === '¥') && symbol.includes(unit);
  return isBareSign || unit === symbol || unit === currency.toLowerCase();
}

function mapValue(parsed: ParsedNumber, convertValue: (value: number) => number): ParsedNumber {
  return parsed.ok ? createSuccess(convertValue(parsed.value)) : parsed;
}

/** Parses an amount into cents. `max` is in cents. */
export function parseMoney(
  text: string,
  currency: Currency,
  decimalMark: DecimalMark,
  { max = MAX_AMOUNT, isZeroAllowed = true }: Bounds = {},
): ParsedNumber {
  const { numberText, unit } = splitUnit(text);
  if (unit !== '' && !isCurrencyUnit(unit, currency)) {
    const isOtherCurrency = COST_CURRENCIES.some((other) => isCurrencyUnit(unit, other));
    return createFailure({ code: isOtherCurrency ? 'otherCurrency' : 'notANumber' });
  }
  // In "S/.50" the dot belongs to the older spelling of the sol's symbol.
  const amountText = unit === 's/' ? numberText.replace(/^\./, '') : numberText;
  const step = getAmountStep(currency);
  const decimalCount = hasCents(currency) ? 2 : 0;
  const rules = { decimalMark, decimalCount, max: max / step, isZeroAllowed };
  return mapValue(parseScaledInteger(amountText, rules), (stepCount) => stepCount * step);
}

/** Parses a selling price into cents. */
export function parsePrice(text: string, currency: Currency, mark: DecimalMark): ParsedNumber {
  return parseMoney(text, currency, mark, { max: MAX_PRICE, isZeroAllowed: false });
}

/** Parses a percentage with at most two decimals: "12,5%" gives 12.5. */
export function parsePct(
  text: string,
  decimalMark: DecimalMark,
  { max = MAX_PCT, isZeroAllowed = true }: Bounds = {},
): ParsedNumber {
  const { numberText, unit } = splitUnit(text);
  if (unit !== '' && unit !== '%') return createFailure({ code: 'notANumber' });
  const rules = { decimalMark, decimalCount: 2, max: Math.round(max * 100), isZeroAllowed };
  return mapValue(parseScaledInteger(numberText, rules), (basisPoints) => basisPoints / 100);
}

/** Parses a positive integer. */
export function parseCount(text: string, decimalMark: DecimalMark, max: number): ParsedNumber {
  return parseScaledInteger(text, { decimalMark, decimalCount: 0, max, isZeroAllowed: false });
}

/** Parses a weight into grams. A unit in `text` overrides `defaultUnit`. */
export function parseWeight(
  text: string,
  defaultUnit: WeightUnit,
  decimalMark: DecimalMark,
  { max = MAX_WEIGHT_GRAMS, isZeroAllowed = false }: Bounds = {},
): ParsedNumber {
  const { numberText, unit: typedUnit } = splitUnit(text);
  const unit = typedUnit || defaultUnit;
  if (unit !== 'g' && unit !== 'gr' && unit !== 'kg') return createFailure({ code: 'notANumber' });
  const decimalCount = unit === 'kg' ? 3 : 0;
  return parseScaledInteger(numberText, { decimalMark, decimalCount, max, isZeroAllowed });
}

/** Parses a box side typed in centimeters into millimeters. */
export function parseBoxSide(text: string, decimalMark: DecimalMark): ParsedNumber {
  const { numberText, unit } = splitUnit(text);
  if (unit !== '' && unit !== 'cm') return createFailure({ code: 'notANumber' });
  const max = MAX_BOX_SIDE_MILLIMETERS;
  return parseScaledInteger(numberText, {
    decimalMark,
    decimalCount: 1,
    max,
    isZeroAllowed: false,
  });
}

export function parseExchangeRate(text: string, decimalMark: DecimalMark): ParsedNumber {
  const scale = 10 ** EXCHANGE_RATE_DECIMALS;
  const parsed = parseScaledInteger(text, {
    decimalMark,
    decimalCount: EXCHANGE_RATE_DECIMALS,
    max: MAX_EXCHANGE_RATE * scale,
    isZeroAllowed: false,
  });
  return mapValue(parsed, (scaledRate) => scaledRate / scale);
}
