import { CENTS_PER_UNIT, hasCents, type Currency } from '../money/currency';
import { roundUpToStep } from '../money/integerMath';
import type { Rounding } from '../records/enums';

const ENDING_CENTS = { '.90': 90, '.99': 99, whole: 0 };

/** Returns the first price >= `price` with the ending. A currency without cents is always whole. */
export function roundUpToEnding(price: number, rounding: Rounding, currency: Currency): number {
  if (!hasCents(currency)) return roundUpToStep(price, CENTS_PER_UNIT);
  return rounding === 'none' ? price : roundUpToStep(price, CENTS_PER_UNIT, ENDING_CENTS[rounding]);
}
