import type { Rounding } from '../records/enums';

import { getBreakdown } from './breakdown';
import { hasSameFees } from './priceBands';
import { findReachingRange, solveSegment } from './priceFormula';
import { findSegment, type PricingModel } from './pricingModel';
import { roundUpToEnding } from './rounding';

/** A price in a lower band that also reaches the target. */
export interface LowerPrice {
  price: number;
  /** "withoutEnding": no price with the chosen ending reaches the target in a lower band. */
  reason: 'lowerBand' | 'withoutEnding';
}

export interface PriceSuggestion {
  price: number;
  /** The price before the ending and the displayed-profit check raise it. */
  formulaPrice: number;
  /** No band contains its own solution, or no band covers `price`. */
  hasBandWarning: boolean;
  /** No price with the chosen ending reaches the target, so `price` has no ending. */
  isEndingSkipped: boolean;
  lowerPrice: LowerPrice | null;
}

/** Rounding each line must not show a loss, or less than a profit target. */
function hasAcceptableDisplayedProfit(model: PricingModel, price: number): boolean {
  const { target } = model.inputs;
  return getBreakdown(model, price).profit >= (target.kind === 'profit' ? target.value : 0);
}

export function isOnTarget(model: PricingModel, price: number): boolean {
  const solution = solveSegment(model, findSegment(model, price), model.inputs.target);
  return solution !== null && price >= solution && hasAcceptableDisplayedProfit(model, price);
}

/** Returns the lowest on-target price >= `startPrice` that has the ending of `rounding`. */
export function findOnTargetPrice(
  model: PricingModel,
  startPrice: number,
  rounding: Rounding,
): number | null {
  const { currency, target } = model.inputs;
  for (const segment of model.segments) {
    if (segment.maxPrice < startPrice) continue;
    const range = findReachingRange(model, segment, target);
    if (!range) continue;

    // Terminates in an unbounded segment too: profit grows by more than 1% of each increment.
    let price = roundUpToEnding(Math.max(range.minPrice, startPrice), rounding, currency);
    while (price <= range.maxPrice) {
      if (hasAcceptableDisplayedProfit(model, price)) return price;
      price = roundUpToEnding(price + 1, rounding, currency);
    }
  }
  return null;
}

interface BandSolutions {
  /** The first solution that lies inside the band whose fees produced it. */
  inBandPrice: number | null;
  lowestReachingPrice: number | null;
}

function solveBands(model: PricingModel): BandSolutions {
  let lowestReachingPrice: number | null = null;
  let solvedBand = null;
  for (const segment of model.segments) {
    const { band } = segment;
    if (band === solvedBand) continue;
    const solution = solveSegment(model, segment, model.inputs.target);
    if (solution === null || solution > segment.maxPrice) continue;

    solvedBand = band;
    const price = Math.max(solution, segment.minPrice);
    lowestReachingPrice ??= price;
    const isBelowBand = price === band.minPrice && solution < price;
    if (band.isCovered && !isBelowBand) return { inBandPrice: price, lowestReachingPrice };
  }
  return { inBandPrice: null, lowestReachingPrice };
}

function findLowerPrice(
  model: PricingModel,
  lowestReachingPrice: number,
  suggestedPrice: number,
): LowerPrice | null {
  const suggestedBand = findSegment(model, suggestedPrice).band;
  const isInLowerBand = (price: number) =>
    price < suggestedPrice && !hasSameFees(findSegment(model, price).band, suggestedBand);
  if (!isInLowerBand(lowestReachingPrice)) return null;

  const roundedPrice = findOnTargetPrice(model, lowestReachingPrice, model.inputs.rounding);
  if (roundedPrice !== null && isInLowerBand(roundedPrice)) {
    return { price: roundedPrice, reason: 'lowerBand' };
  }
  const unroundedPrice = findOnTargetPrice(model, lowestReachingPrice, 'none');
  if (unroundedPrice !== null && isInLowerBand(unroundedPrice)) {
    return { price: unroundedPrice, reason: 'withoutEnding' };
  }
  return null;
}

/** Returns null when no price reaches the target. */
export function suggestPrice(model: PricingModel): PriceSuggestion | null {
  const { inBandPrice, lowestReachingPrice } = solveBands(model);
  if (lowestReachingPrice === null) return null;

  const formulaPrice = inBandPrice ?? lowestReachingPrice;
  const { rounding } = model.inputs;
  const roundedPrice = findOnTargetPrice(model, formulaPrice, rounding);
  const price = roundedPrice ?? findOnTargetPrice(model, formulaPrice, 'none') ?? formulaPrice;
  return {
    price,
    formulaPrice,
    hasBandWarning: inBandPrice === null || !findSegment(model, price).band.isCovered,
    isEndingSkipped: roundedPrice === null && rounding !== 'none',
    lowerPrice: findLowerPrice(model, lowestReachingPrice, price),
  };
}

/** Whether the margin target has a price when its percentage is read as a markup. */
export function isPossibleAsMarkup(model: PricingModel): boolean {
  const { kind, value } = model.inputs.target;
  const inputs = { ...model.inputs, target: { kind: 'markup', value } as const };
  return kind === 'margin' && suggestPrice({ ...model, inputs }) !== null;
}
