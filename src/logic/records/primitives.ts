import { z } from 'zod';

import { MAX_AMOUNT, MAX_PCT, MAX_SOURCE_NAME_LENGTH } from '../limits';
import { toBasisPoints, toPct } from '../money/integerMath';

import { BADGE_COLORS } from './enums';

/** The last millisecond of the year 9999. */
const MAX_TIMESTAMP = 253_402_300_799_999;

export function createPctSchema(max: number) {
  return z
    .number()
    .min(0)
    .max(max)
    .refine((pct) => toPct(toBasisPoints(pct)) === pct, 'Expected at most two decimals');
}

export const pctSchema = createPctSchema(MAX_PCT);

/** Cents. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const recordMetadataShape = {
  id: z.uuid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

export const sourceIdentityShape = {
  name: z.string().min(1).max(MAX_SOURCE_NAME_LENGTH),
  badgeColor: z.enum(BADGE_COLORS),
};
