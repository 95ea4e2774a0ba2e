import { BASIS_POINT_SCALE, divideRoundingHalfUp, toPct } from '../money/integerMath';

import { getPriceFormula, solveSegment } from './priceFormula';
import { findSegment, type PricingModel } from './pricingModel';
import { BREAK_EVEN_TARGET } from './profitCurve';
import type { PriceSuggestion } from './suggestPrice';

/** The terms of the price formula, rounded for display. */
export interface PriceWorking {
  fixedCosts: number;
  /** `fixedCosts` plus the profit that a markup or profit target asks for. */
  amountToCover: number;
  chargesPct: number;
  /** 100% less `chargesPct` and a margin target. */
  remainingPct: number;
  quotient: number;
}

export function getPriceWorking(
  model: PricingModel,
  { formulaPrice }: PriceSuggestion,
): PriceWorking {
  const segment = findSegment(model, formulaPrice);
  const breakEvenFormula = getPriceFormula(model, segment, BREAK_EVEN_TARGET);
  const targetFormula = getPriceFormula(model, segment, model.inputs.target);
  const scale = BigInt(BASIS_POINT_SCALE);
  return {
    fixedCosts: divideRoundingHalfUp(breakEvenFormula.numerator, scale),
    amountToCover: divideRoundingHalfUp(targetFormula.numerator, scale),
    chargesPct: toPct(BASIS_POINT_SCALE - breakEvenFormula.denominator),
    remainingPct: toPct(targetFormula.denominator),
    quotient: solveSegment(model, segment, model.inputs.target) ?? formulaPrice,
  };
}
