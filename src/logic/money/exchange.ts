import { getAmountStep, type Currency } from './currency';
import { BASIS_POINT_SCALE, divideRoundingHalfUp, toBasisPoints } from './integerMath';

/** Keeps six significant digits of the smallest rate, COP to EUR at about 0.0002. */
export const EXCHANGE_RATE_DECIMALS = 9;

interface Conversion {
  amount: number;
  rate: number;
  importChargesPct: number;
}

/** Returns `amount` × `rate` plus import charges in cents of `currency`, rounded half-up once. */
export function convertForeignCost(
  { amount, rate, importChargesPct }: Conversion,
  currency: Currency,
): number {
  const rateScale = 10 ** EXCHANGE_RATE_DECIMALS;
  const step = getAmountStep(currency);
  const chargesFactor = BASIS_POINT_SCALE + toBasisPoints(importChargesPct);
  const scaledCost = BigInt(amount) * BigInt(Math.round(rate * rateScale)) * BigInt(chargesFactor);
  return divideRoundingHalfUp(scaledCost, BigInt(rateScale * BASIS_POINT_SCALE * step)) * step;
}

export interface DatedRate {
  rate: number;
  /** The rate's publication date as YYYY-MM-DD. */
  date: string;
}
