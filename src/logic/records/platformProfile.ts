import { z } from 'zod';

import {
  MAX_FEE_BANDS,
  MAX_SHIPPING_COLUMNS,
  MAX_SHIPPING_ROWS,
  MAX_WEIGHT_GRAMS,
} from '../limits';
import { SALE_CURRENCIES } from '../money/currency';

import { MARKETPLACE_IDS } from './enums';
import { findOverlappingBands, findUnorderedIndexes } from './feeRules';
import {
  amountSchema,
  pctSchema,
  recordMetadataShape,
  sourceIdentityShape,
  timestampSchema,
} from './primitives';

/** Both ends are inclusive. A null `maxPrice` has no upper end. */
const feeBandSchema = z
  .strictObject({
    minPrice: amountSchema,
    maxPrice: amountSchema.nullable(),
    fixedFee: amountSchema,
    commissionPct: pctSchema.optional(),
  })
  .refine((band) => band.minPrice <= (band.maxPrice ?? Infinity), 'minPrice exceeds maxPrice');

const shippingRowSchema = z.strictObject({
  maxGrams: z.int().min(1).max(MAX_WEIGHT_GRAMS).nullable(),
  fees: z.array(amountSchema).max(MAX_SHIPPING_COLUMNS),
});

const shippingTableSchema = z
  .strictObject({
    addedGrams: z.int().min(0).max(MAX_WEIGHT_GRAMS),
    priceFrom: z.array(amountSchema).min(1).max(MAX_SHIPPING_COLUMNS),
    rows: z.array(shippingRowSchema).min(1).max(MAX_SHIPPING_ROWS),
  })
  .refine(
    ({ priceFrom }) => priceFrom[0] === 0 && findUnorderedIndexes(priceFrom).length === 0,
    'priceFrom must ascend from 0',
  )
  .refine(
    ({ rows }) => findUnorderedIndexes(rows.map((row) => row.maxGrams)).length === 0,
    'maxGrams must ascend',
  )
  .refine(
    ({ priceFrom, rows }) => rows.every((row) => row.fees.length === priceFrom.length),
    'Each row needs one fee per priceFrom column',
  );

export const feeScheduleSchema = z.strictObject({
  commissionPct: pctSchema,
  fixedFee: amountSchema,
  extraPct: pctSchema,
  feeBands: z
    .array(feeBandSchema)
    .max(MAX_FEE_BANDS, { abort: true })
    .refine((bands) => findOverlappingBands(bands).length === 0, 'feeBands overlap'),
  minCommission: amountSchema.optional(),
  serviceFee: z.strictObject({ pct: pctSchema, cap: amountSchema.nullable() }).optional(),
  shipping: shippingTableSchema.optional(),
  lowPriceCap: z.strictObject({ below: amountSchema, pct: pctSchema }).optional(),
});

export const platformProfileSchema = z.strictObject({
  ...recordMetadataShape,
  ...sourceIdentityShape,
  currency: z.enum(SALE_CURRENCIES),
  fees: feeScheduleSchema,
  /** The template that the profile started from, or null for a blank profile. */
  marketplaceId: z.enum(MARKETPLACE_IDS).nullable(),
  feesCheckedAt: timestampSchema,
});

export type FeeBand = z.infer<typeof feeBandSchema>;
export type ShippingTable = z.infer<typeof shippingTableSchema>;
export type FeeSchedule = z.infer<typeof feeScheduleSchema>;
export type PlatformProfile = z.infer<typeof platformProfileSchema>;
