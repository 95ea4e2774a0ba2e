// Band and table rules shared by the profile schema, the platform editor and the engine.

export interface BandRange {
  minPrice: number;
  maxPrice: number | null;
}

export interface BandOverlap {
  index: number;
  earlierIndex: number;
}

export function sortBands<Band extends BandRange>(bands: readonly Band[]): Band[] {
  return [...bands].sort((left, right) => left.minPrice - right.minPrice);
}

/** Returns each band that shares a price with a band at a lower index. */
export function findOverlappingBands(bands: readonly BandRange[]): BandOverlap[] {
  return bands.flatMap((band, index) => {
    const earlierIndex = bands
      .slice(0, index)
      .findIndex(
        (earlier) =>
          band.minPrice <= (earlier.maxPrice ?? Infinity) &&
          earlier.minPrice <= (band.maxPrice ?? Infinity),
      );
    return earlierIndex === -1 ? [] : [{ index, earlierIndex }];
  });
}

/** Returns each index whose limit is not above the previous limit. Null means unlimited. */
export function findUnorderedIndexes(limits: readonly (number | null)[]): number[] {
  return limits.flatMap((limit, index) =>
    index > 0 && (limit ?? Infinity) <= (limits[index - 1] ?? Infinity) ? [index] : [],
  );
}
