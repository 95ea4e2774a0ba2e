import { roundUpToStep } from '../money/integerMath';
import type { Target } from '../records/calculation';

import { getBreakdown } from './breakdown';
import { findReachingRange, getPriceFormula } from './priceFormula';
import type { PriceRange } from './priceRange';
import { findSegment, type PricingModel } from './pricingModel';

export const BREAK_EVEN_TARGET: Target = { kind: 'profit', value: 0 };

export interface ProfitPoint {
  price: number;
  profit: number;
}

export interface PriceTrap {
  /** The lower price that earns more. */
  betterPrice: number;
  betterProfit: number;
  /** The next higher price that earns `betterProfit` again, or null if none does. */
  recoveryPrice: number | null;
}

/** Returns the ascending, non-adjacent price ranges whose unrounded profit reaches `target`. */
export function listReachingRanges(model: PricingModel, target: Target): PriceRange[] {
  const ranges: PriceRange[] = [];
  for (const segment of model.segments) {
    const range = findReachingRange(model, segment, target);
    if (!range) continue;
    const previousRange = ranges.at(-1);
    if (previousRange && previousRange.maxPrice + model.step === range.minPrice) {
      previousRange.maxPrice = range.maxPrice;
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}

/** Returns the profit before line rounding, in cents times BASIS_POINT_SCALE. */
export function getUnroundedProfit(model: PricingModel, price: number): bigint {
  const formula = getPriceFormula(model, findSegment(model, price), BREAK_EVEN_TARGET);
  return BigInt(price) * BigInt(formula.denominator) - formula.numerator;
}

/** Returns the last price before each segment edge at which profit falls. */
export function listDropPrices(model: PricingModel): number[] {
  return model.segments
    .slice(0, -1)
    .map((segment) => segment.maxPrice)
    .filter(
      (price) => getUnroundedProfit(model, price + model.step) < getUnroundedProfit(model, price),
    );
}

/** Returns the vertices of the profit curve within `range`. Profit is linear between them. */
export function listProfitPoints(model: PricingModel, range: PriceRange): ProfitPoint[] {
  const firstPrice = roundUpToStep(range.minPrice, model.step);
  const lastPrice = roundUpToStep(range.maxPrice, model.step);
  return model.segments
    .filter(({ minPrice, maxPrice }) => maxPrice >= firstPrice && minPrice <= lastPrice)
    .flatMap(({ minPrice, maxPrice }) => [
      Math.max(minPrice, firstPrice),
      Math.min(maxPrice, lastPrice),
    ])
    .map((price) => ({ price, profit: getBreakdown(model, price).profit }));
}

/** Returns the most profitable price below `price`, if it earns more than `price` does. */
export function findPriceTrap(model: PricingModel, price: number): PriceTrap | null {
  let betterPrice = price;
  let betterProfit = getBreakdown(model, price).profit;
  for (const dropPrice of listDropPrices(model)) {
    if (dropPrice >= price) break;
    const { profit } = getBreakdown(model, dropPrice);
    if (profit > betterProfit) {
      betterPrice = dropPrice;
      betterProfit = profit;
    }
  }
  if (betterPrice === price) return null;

  const recoveryRange = listReachingRanges(model, { kind: 'profit', value: betterProfit }).find(
    (range) => range.maxPrice > price,
  );
  const recoveryPrice = recoveryRange ? Math.max(recoveryRange.minPrice, price + model.step) : null;
  return { betterPrice, betterProfit, recoveryPrice };
}
