import { containsPrice, splitPriceRange, type PriceRange } from './priceRange';
import type { PricingModel } from './pricingModel';
import { BREAK_EVEN_TARGET, listReachingRanges } from './profitCurve';

export type ZoneKind = 'loss' | 'belowTarget' | 'onTarget';

export interface ProfitZone extends PriceRange {
  kind: ZoneKind;
}

/** Partitions `range` by profit. A kind can recur, because profit falls at band edges. */
export function listProfitZones(model: PricingModel, range: PriceRange): ProfitZone[] {
  const profitableRanges = listReachingRanges(model, BREAK_EVEN_TARGET);
  const onTargetRanges = listReachingRanges(model, model.inputs.target);
  const startPrices = [...profitableRanges, ...onTargetRanges]
    .flatMap(({ minPrice, maxPrice }) => [minPrice, maxPrice + model.step])
    .filter(Number.isFinite);

  function getZoneKind(price: number): ZoneKind {
    if (onTargetRanges.some((onTarget) => containsPrice(onTarget, price))) return 'onTarget';
    return profitableRanges.some((profitable) => containsPrice(profitable, price))
      ? 'belowTarget'
      : 'loss';
  }

  return splitPriceRange(range, startPrices, model.step).map((zone) => ({
    ...zone,
    kind: getZoneKind(zone.minPrice),
  }));
}

/** Returns the lowest price without a loss, or null if every price loses money. */
export function findLowestBreakEvenPrice(model: PricingModel): number | null {
  return listReachingRanges(model, BREAK_EVEN_TARGET)[0]?.minPrice ?? null;
}
