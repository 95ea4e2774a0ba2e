/** Basis points in 100%. */
export const BASIS_POINT_SCALE = 10_000;

/** Converts a percentage with at most two decimals to basis points. */
export function toBasisPoints(pct: number): number {
  return Math.round(pct * 100);
}

export function toPct(basisPoints: number): number {
  return basisPoints / 100;
}

/** Requires `dividend` >= 0 and `divisor` > 0. */
export function divideRoundingUp(dividend: bigint, divisor: bigint): number {
  return Number((dividend + divisor - 1n) / divisor);
}

/** Requires `dividend` >= 0 and `divisor` > 0. */
export function divideRoundingHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((dividend * 2n + divisor) / (divisor * 2n));
}

/** Returns the smallest integer >= `value` that leaves `remainder` when divided by `step`. */
export function roundUpToStep(value: number, step: number, remainder = 0): number {
  return value + ((remainder - (value % step) + step) % step);
}

/** Returns `basisPoints` of `amount`, rounded half-up to a multiple of `step`. */
export function applyRate(amount: number, basisPoints: number, step: number): number {
  const scaledShare = BigInt(amount) * BigInt(basisPoints);
  return divideRoundingHalfUp(scaledShare, BigInt(BASIS_POINT_SCALE * step)) * step;
}

/** Returns the smallest amount of which `basisPoints` (> 0) is at least `share`. */
export function invertRate(share: number, basisPoints: number): number {
  return divideRoundingUp(BigInt(share) * BigInt(BASIS_POINT_SCALE), BigInt(basisPoints));
}
