import { getAmountStep, type Currency } from '../money/currency';
import { divideRoundingUp, roundUpToStep } from '../money/integerMath';

export const MAX_PACK_COUNT = 1_000_000;

/** Rounds up, so that a cost is never understated. */
export function getUnitCost(packPrice: number, packCount: number, currency: Currency): number {
  return roundUpToStep(
    divideRoundingUp(BigInt(packPrice), BigInt(packCount)),
    getAmountStep(currency),
  );
}
