import { sortBands, type BandRange } from '../records/feeRules';
import type { FeeBand } from '../records/platformProfile';

/** Returns the price ranges that `bands` leave uncovered. `step` is the smallest amount. */
export function findBandGaps(bands: readonly BandRange[], step: number): BandRange[] {
  if (bands.length === 0) return [];
  const gaps: BandRange[] = [];
  let nextPrice = 0;
  for (const { minPrice, maxPrice } of sortBands(bands)) {
    // Zero is not a price, so a first band that starts at one step leaves no gap.
    if (minPrice > Math.max(nextPrice, step))
      gaps.push({ minPrice: nextPrice, maxPrice: minPrice - step });
    if (maxPrice === null) return gaps;
    nextPrice = maxPrice + step;
  }
  return [...gaps, { minPrice: nextPrice, maxPrice: null }];
}

/** Covers each gap with a band that charges the profile's own commission and `fixedFee`. */
export function fillBandGaps(bands: readonly FeeBand[], fixedFee: number, step: number): FeeBand[] {
  return sortBands([...bands, ...findBandGaps(bands, step).map((gap) => ({ ...gap, fixedFee }))]);
}

/** Returns the parts of `band` outside `range`. */
function subtractRange(band: FeeBand, range: BandRange, step: number): FeeBand[] {
  const parts: FeeBand[] = [];
  const bandMax = band.maxPrice ?? Infinity;
  if (Math.max(band.minPrice, step) < range.minPrice) {
    parts.push({ ...band, maxPrice: Math.min(bandMax, range.minPrice - step) });
  }
  if (range.maxPrice !== null && bandMax > range.maxPrice) {
    parts.push({ ...band, minPrice: Math.max(band.minPrice, range.maxPrice + step) });
  }
  return parts;
}

/** Adds `newBand`, trims the bands that it overlaps, and keeps every price covered. */
export function insertFeeBand(
  bands: readonly FeeBand[],
  newBand: FeeBand,
  fixedFee: number,
  step: number,
): FeeBand[] {
  const trimmedBands = bands.flatMap((band) => subtractRange(band, newBand, step));
  return fillBandGaps([...trimmedBands, newBand], fixedFee, step);
}
