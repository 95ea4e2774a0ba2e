import { z } from 'zod';

import { MAX_COST_LINE_LABEL_LENGTH, MAX_COST_LINES } from '../limits';
import { SALE_CURRENCIES } from '../money/currency';

import { amountSchema, pctSchema, recordMetadataShape, sourceIdentityShape } from './primitives';

const labelSchema = z.string().min(1).max(MAX_COST_LINE_LABEL_LENGTH);

const costLineSchema = z.discriminatedUnion('kind', [
  z.strictObject({ label: labelSchema, kind: z.literal('fixed'), value: amountSchema }),
  z.strictObject({
    label: labelSchema,
    kind: z.enum(['pctOfPrice', 'pctOfCost']),
    value: pctSchema,
  }),
]);

export const costLinesSchema = z.array(costLineSchema).max(MAX_COST_LINES);

export const costStructureSchema = z.strictObject({
  ...recordMetadataShape,
  ...sourceIdentityShape,
  currency: z.enum(SALE_CURRENCIES),
  lines: costLinesSchema,
});

export type CostLine = z.infer<typeof costLineSchema>;
export type CostStructure = z.infer<typeof costStructureSchema>;
