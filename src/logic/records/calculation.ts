import { z } from 'zod';

import {
  MAX_COMPARED_SOURCES,
  MAX_EXCHANGE_RATE,
  MAX_IMPORT_CHARGES_PCT,
  MAX_MARKUP_PCT,
  MAX_PRICE,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_UNITS,
  MAX_WEIGHT_GRAMS,
} from '../limits';
import { COST_CURRENCIES, SALE_CURRENCIES } from '../money/currency';

import { costLinesSchema } from './costStructure';
import { ROUNDINGS, SOURCE_TYPES } from './enums';
import { feeScheduleSchema } from './platformProfile';
import {
  amountSchema,
  createPctSchema,
  pctSchema,
  recordMetadataShape,
  sourceIdentityShape,
} from './primitives';

const priceSchema = z.int().min(1).max(MAX_PRICE);

const targetSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('margin'), value: pctSchema }),
  z.strictObject({ kind: z.literal('markup'), value: createPctSchema(MAX_MARKUP_PCT) }),
  z.strictObject({ kind: z.literal('profit'), value: amountSchema }),
]);

const foreignCostSchema = z.strictObject({
  amount: amountSchema.min(1),
  currency: z.enum(COST_CURRENCIES),
  rate: z.number().positive().max(MAX_EXCHANGE_RATE),
  /** The publication date of `rate`, or the day on which the seller typed it. */
  rateDate: z.iso.date(),
  importChargesPct: createPctSchema(MAX_IMPORT_CHARGES_PCT),
});

const sourceSnapshotSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('platform'), ...sourceIdentityShape, fees: feeScheduleSchema }),
  z.strictObject({ type: z.literal('custom'), ...sourceIdentityShape, lines: costLinesSchema }),
  z.strictObject({ type: z.literal('none') }),
]);

const saleInputsSchema = z.strictObject({
  currency: z.enum(SALE_CURRENCIES),
  /** Cost of one unit in `currency`. With `foreignCost`, it is the converted amount. */
  productCost: amountSchema.min(1),
  foreignCost: foreignCostSchema.nullable(),
  units: z.int().min(1).max(MAX_UNITS),
  packagingCost: amountSchema,
  /** Billed weight: the greater of the real and the volumetric weight. */
  weightGrams: z.int().min(1).max(MAX_WEIGHT_GRAMS).nullable(),
  shippingCost: amountSchema,
  otherCosts: amountSchema,
  adsPct: pctSchema,
  affiliatePct: pctSchema,
  target: targetSchema,
  rounding: z.enum(ROUNDINGS),
});

const overweightPlatformSchema = z.strictObject({
  ...sourceIdentityShape,
  maxGrams: z.int().min(0).max(MAX_WEIGHT_GRAMS),
});

export const calculationSchema = z.strictObject({
  ...recordMetadataShape,
  ...saleInputsSchema.shape,
  productName: z.string().min(1).max(MAX_PRODUCT_NAME_LENGTH),
  sourceType: z.enum(SOURCE_TYPES),
  sourceId: z.uuid().nullable(),
  sourceSnapshot: sourceSnapshotSchema,
  /** Null when no price reaches the target. */
  suggestedPrice: priceSchema.nullable(),
  /** The typed price. In a comparison, the shared price. */
  manualPrice: priceSchema.nullable(),
  /** The price that `profit` refers to: `manualPrice` if set, else `suggestedPrice`. */
  resultPrice: priceSchema,
  profit: z.int(),
  netMarginPct: z.number(),
  comparisonGroupId: z.uuid().nullable(),
  /** Compared platforms that have no calculation because the weight exceeds their table. */
  overweightPlatforms: z.array(overweightPlatformSchema).max(MAX_COMPARED_SOURCES).nullable(),
});

export type Target = z.infer<typeof targetSchema>;
export type ForeignCost = z.infer<typeof foreignCostSchema>;
export type SourceSnapshot = z.infer<typeof sourceSnapshotSchema>;
export type SaleInputs = z.infer<typeof saleInputsSchema>;
export type OverweightPlatform = z.infer<typeof overweightPlatformSchema>;
export type Calculation = z.infer<typeof calculationSchema>;
