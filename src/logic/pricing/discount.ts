import { MAX_PRICE } from '../limits';
import {
  applyRate,
  BASIS_POINT_SCALE,
  divideRoundingUp,
  toBasisPoints,
} from '../money/integerMath';

import { getBreakdown, type Breakdown } from './breakdown';
import { containsPrice } from './priceRange';
import type { PricingModel } from './pricingModel';
import { BREAK_EVEN_TARGET, listReachingRanges } from './profitCurve';
import { roundUpToEnding } from './rounding';
import { findOnTargetPrice, isOnTarget } from './suggestPrice';

export const MAX_DISCOUNT_PCT = 90;

export interface DiscountPlan {
  discounted: Breakdown;
  /** The lowest list price that is on target after the discount, or null if none is. */
  targetListPrice: number | null;
}

/** `paidRate` is the share of the list price that the buyer pays, in basis points. */
function getSalePrice(model: PricingModel, listPrice: number, paidRate: number): number {
  return Math.max(applyRate(listPrice, paidRate, model.step), model.step);
}

/** Returns the lowest list price with the chosen ending whose sale price is >= `salePrice`. */
function getListPrice(model: PricingModel, salePrice: number, paidRate: number): number {
  // Half a step below `salePrice` still rounds up to it.
  const doubledThreshold = BigInt(salePrice) * 2n - BigInt(model.step);
  const listPrice = divideRoundingUp(
    doubledThreshold * BigInt(BASIS_POINT_SCALE),
    BigInt(2 * paidRate),
  );
  return roundUpToEnding(listPrice, model.inputs.rounding, model.inputs.currency);
}

function findTargetListPrice(model: PricingModel, paidRate: number): number | null {
  let onTargetPrice = findOnTargetPrice(model, model.step, 'none');
  while (onTargetPrice !== null) {
    const listPrice = getListPrice(model, onTargetPrice, paidRate);
    if (listPrice > MAX_PRICE) return null;
    const salePrice = getSalePrice(model, listPrice, paidRate);
    if (isOnTarget(model, salePrice)) return listPrice;
    // The ending moved the sale price into a band with higher fees.
    onTargetPrice = findOnTargetPrice(model, salePrice, 'none');
  }
  return null;
}

/** Requires `discountPct` <= MAX_DISCOUNT_PCT. */
export function planDiscount(
  model: PricingModel,
  listPrice: number,
  discountPct: number,
): DiscountPlan {
  const paidRate = BASIS_POINT_SCALE - toBasisPoints(discountPct);
  return {
    discounted: getBreakdown(model, getSalePrice(model, listPrice, paidRate)),
    targetListPrice: findTargetListPrice(model, paidRate),
  };
}

/** Returns how far `price` can fall before the first loss, or null if it is a loss already. */
export function findBreakEvenPrice(model: PricingModel, price: number): number | null {
  const ranges = listReachingRanges(model, BREAK_EVEN_TARGET);
  return ranges.find((range) => containsPrice(range, price))?.minPrice ?? null;
}
