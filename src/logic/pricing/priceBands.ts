import { sortBands } from '../records/feeRules';
import type { FeeBand, FeeSchedule } from '../records/platformProfile';

import { splitPriceRange, type PriceRange } from './priceRange';

/** A price range with one fee band and one shipping column. */
export interface PriceBand extends PriceRange {
  /** The profile's band that sets the fees, or null if the profile has no bands. */
  feeBand: FeeBand | null;
  /** False in a gap, where `feeBand` is only the closest band. */
  isCovered: boolean;
  /** The index in the shipping table's `priceFrom`, or -1 without a table. */
  shippingColumnIndex: number;
}

function getDistance(band: FeeBand, price: number): number {
  return Math.max(band.minPrice - price, price - (band.maxPrice ?? Infinity), 0);
}

/** `sortedBands` ascend, so the lower band wins a tie. */
function findClosestBand(sortedBands: readonly FeeBand[], price: number): FeeBand | null {
  let closestBand: FeeBand | null = null;
  for (const band of sortedBands) {
    if (!closestBand || getDistance(band, price) < getDistance(closestBand, price)) {
      closestBand = band;
    }
  }
  return closestBand;
}

/** Returns each price at which a band starts, a gap starts or the closest band changes. */
function listBandStartPrices(sortedBands: readonly FeeBand[]): number[] {
  const startPrices: number[] = [];
  sortedBands.forEach(({ minPrice, maxPrice }, index) => {
    startPrices.push(minPrice);
    if (maxPrice === null) return;
    startPrices.push(maxPrice + 1);
    const nextBand = sortedBands[index + 1];
    if (nextBand) startPrices.push(Math.floor((maxPrice + nextBand.minPrice) / 2) + 1);
  });
  return startPrices;
}

/** Partitions all prices into ascending bands. `step` is the currency's smallest amount. */
export function listPriceBands(
  fees: Pick<FeeSchedule, 'feeBands' | 'shipping'>,
  step: number,
): PriceBand[] {
  const sortedBands = sortBands(fees.feeBands);
  const columnPrices = fees.shipping?.priceFrom ?? [];
  const startPrices = [...listBandStartPrices(sortedBands), ...columnPrices];
  const ranges = splitPriceRange({ minPrice: step, maxPrice: Infinity }, startPrices, step);

  return ranges.map(({ minPrice, maxPrice }) => {
    const feeBand = findClosestBand(sortedBands, minPrice);
    return {
      minPrice,
      maxPrice,
      feeBand,
      isCovered: feeBand === null || getDistance(feeBand, minPrice) === 0,
      shippingColumnIndex: columnPrices.findLastIndex((priceFrom) => priceFrom <= minPrice),
    };
  });
}

/** A gap has the same fees as its closest band. */
export function hasSameFees(left: PriceBand, right: PriceBand): boolean {
  return left.feeBand === right.feeBand && left.shippingColumnIndex === right.shippingColumnIndex;
}
