import { createFailure, createSuccess, type Result } from '../result';

import { getThousandsMark, type DecimalMark } from './formatNumber';

export type NumberError =
  | { code: 'required' | 'notANumber' | 'negative' | 'zero' | 'notWhole' | 'otherCurrency' }
  | { code: 'ambiguousMark'; integerDigits: string; fractionDigits: string }
  | { code: 'tooManyDecimals'; maxDecimals: number }
  /** `max` is in the typed unit, such as 100 for a percentage. */
  | { code: 'tooLarge'; max: number };

export type ParsedNumber = Result<number, NumberError>;

export interface NumberRules {
  decimalMark: DecimalMark;
  /** The result is the typed value times 10^`decimalCount`. */
  decimalCount: number;
  /** Upper bound of the result. */
  max: number;
  isZeroAllowed: boolean;
}

interface Digits {
  integerDigits: string;
  fractionDigits: string;
}

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const SINGLE_GROUP_NUMBER = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function splitDigits(text: string, rules: NumberRules): Result<Digits, NumberError> {
  const singleGroup = SINGLE_GROUP_NUMBER.exec(text);
  // With three or more decimals allowed (rates, kilograms), a lone mark is the decimal mark.
  if (singleGroup && rules.decimalCount < 3) {
    const [, integerDigits = '', mark, fractionDigits = ''] = singleGroup;
    return mark === getThousandsMark(rules.decimalMark)
      ? createSuccess({ integerDigits: integerDigits + fractionDigits, fractionDigits: '' })
      : createFailure({ code: 'ambiguousMark', integerDigits, fractionDigits });
  }

  const ungrouped = UNGROUPED_NUMBER.exec(text);
  if (ungrouped && /\d/.test(text)) {
    const [, integerDigits = '', fractionDigits = ''] = ungrouped;
    return createSuccess({ integerDigits, fractionDigits });
  }

  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped) {
    const [, groups = '', , fractionDigits = ''] = grouped;
    return createSuccess({ integerDigits: groups.replace(/\D/g, ''), fractionDigits });
  }

  return createFailure({ code: /^[-−–(].*\d/.test(text) ? 'negative' : 'notANumber' });
}

/** Parses a non-negative decimal, with either mark, into a scaled integer. */
export function parseScaledInteger(text: string, rules: NumberRules): ParsedNumber {
  const normalizedText = text.replace(/\s+/g, ' ').trim();
  if (normalizedText === '') return createFailure({ code: 'required' });

  const digits = splitDigits(normalizedText, rules);
  if (!digits.ok) return digits;

  const { decimalCount, max } = rules;
  const fractionDigits = digits.value.fractionDigits.replace(/0+$/, '');
  if (fractionDigits.length > decimalCount) {
    return decimalCount === 0
      ? createFailure({ code: 'notWhole' })
      : createFailure({ code: 'tooManyDecimals', maxDecimals: decimalCount });
  }

  const value = Number(digits.value.integerDigits + fractionDigits.padEnd(decimalCount, '0'));
  if (value > max) return createFailure({ code: 'tooLarge', max: max / 10 ** decimalCount });
  if (value === 0 && !rules.isZeroAllowed) return createFailure({ code: 'zero' });
  return createSuccess(value);
}

/** Treats an empty field as `defaultValue`. */
export function withDefault<Default>(
  parsed: ParsedNumber,
  defaultValue: Default,
): Result<number | Default, NumberError> {
  return !parsed.ok && parsed.error.code === 'required' ? createSuccess(defaultValue) : parsed;
}
