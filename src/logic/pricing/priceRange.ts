import { roundUpToStep } from '../money/integerMath';

/** Both ends are inclusive, in cents. `maxPrice` can be Infinity. */
export interface PriceRange {
  minPrice: number;
  maxPrice: number;
}

export function containsPrice(range: PriceRange, price: number): boolean {
  return price >= range.minPrice && price <= range.maxPrice;
}

/** Splits `range` so that a new part begins at each of `startPrices`, rounded up to `step`. */
export function splitPriceRange(
  range: PriceRange,
  startPrices: readonly number[],
  step: number,
): PriceRange[] {
  const sortedStarts = startPrices
    .map((price) => roundUpToStep(price, step))
    .sort((left, right) => left - right);

  const parts: PriceRange[] = [];
  let minPrice = range.minPrice;
  for (const startPrice of sortedStarts) {
    if (startPrice <= minPrice || startPrice > range.maxPrice) continue;
    parts.push({ minPrice, maxPrice: startPrice - step });
    minPrice = startPrice;
  }
  parts.push({ minPrice, maxPrice: range.maxPrice });
  return parts;
}
