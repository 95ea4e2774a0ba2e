import { divideRoundingUp } from '../money/integerMath';
import type { ShippingTable } from '../records/platformProfile';
import { createFailure, createSuccess, type Result } from '../result';

/** Carriers bill one gram per 6 cm³. */
const CUBIC_MILLIMETERS_PER_GRAM = 6000n;

/** Sides in millimeters. */
export interface BoxSize {
  length: number;
  width: number;
  height: number;
}

export type WeightProblem =
  | { status: 'weightRequired' }
  /** `maxGrams` is the heaviest product that the shipping table accepts. */
  | { status: 'overweight'; maxGrams: number };

export function getBilledWeight(realGrams: number, box: BoxSize | null): number {
  if (!box) return realGrams;
  const volume = BigInt(box.length * box.width * box.height);
  return Math.max(realGrams, divideRoundingUp(volume, CUBIC_MILLIMETERS_PER_GRAM));
}

/** Returns the fee of each price column for `weightGrams`, or no fees without a `table`. */
export function findShippingFees(
  table: ShippingTable | undefined,
  weightGrams: number | null,
): Result<readonly number[], WeightProblem> {
  if (!table) return createSuccess([]);
  if (weightGrams === null) return createFailure({ status: 'weightRequired' });

  const packedGrams = weightGrams + table.addedGrams;
  const row = table.rows.find(({ maxGrams }) => maxGrams === null || packedGrams <= maxGrams);
  if (row) return createSuccess(row.fees);

  const lastRowGrams = table.rows.at(-1)?.maxGrams ?? 0;
  return createFailure({
    status: 'overweight',
    maxGrams: Math.max(lastRowGrams - table.addedGrams, 0),
  });
}
