import {
  BASIS_POINT_SCALE,
  divideRoundingUp,
  roundUpToStep,
  toBasisPoints,
} from '../money/integerMath';
import type { Target } from '../records/calculation';

import { getGoodsCost, getMarkupBase, sumCharges } from './charges';
import type { PriceRange } from './priceRange';
import { listCharges, type PricingModel, type Segment } from './pricingModel';

/** A denominator of 0.01 or less has no price. */
const MIN_DENOMINATOR_EXCLUSIVE = 100;

/** price = `numerator` / `denominator`. */
export interface PriceFormula {
  /** All amounts that do not depend on the price, in cents times BASIS_POINT_SCALE. */
  numerator: bigint;
  /** The share of the price that percentage charges and the margin leave, in basis points. */
  denominator: number;
}

export function getPriceFormula(
  model: PricingModel,
  segment: Segment,
  target: Target,
): PriceFormula {
  const charges = listCharges(model, segment);
  const targetProfit = target.kind === 'profit' ? target.value : 0;
  const markupRate = target.kind === 'markup' ? toBasisPoints(target.value) : 0;
  const marginRate = target.kind === 'margin' ? toBasisPoints(target.value) : 0;
  return {
    numerator:
      BigInt(sumCharges(charges, 'fixed') + targetProfit) * BigInt(BASIS_POINT_SCALE) +
      BigInt(getGoodsCost(model.inputs)) * BigInt(sumCharges(charges, 'pctOfCost')) +
      BigInt(getMarkupBase(model.inputs)) * BigInt(markupRate),
    denominator: BASIS_POINT_SCALE - sumCharges(charges, 'pctOfPrice') - marginRate,
  };
}

/** Solves the formula with the charges of `segment`. The result can lie outside the segment. */
export function solveSegment(model: PricingModel, segment: Segment, target: Target): number | null {
  const { numerator, denominator } = getPriceFormula(model, segment, target);
  if (denominator <= MIN_DENOMINATOR_EXCLUSIVE) return null;
  return roundUpToStep(divideRoundingUp(numerator, BigInt(denominator)), model.step);
}

/** Returns the prices of `segment` whose unrounded profit reaches `target`. */
export function findReachingRange(
  model: PricingModel,
  segment: Segment,
  target: Target,
): PriceRange | null {
  const solution = solveSegment(model, segment, target);
  if (solution === null || solution > segment.maxPrice) return null;
  return { minPrice: Math.max(solution, segment.minPrice), maxPrice: segment.maxPrice };
}
