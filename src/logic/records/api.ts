// The HTTP contract between the app and the server.
import { z } from 'zod';

import { COST_CURRENCIES } from '../money/currency';

import { MAX_SYNC_RECORDS, RECORD_KINDS, SIGN_IN_CODE_LENGTH } from './apiLimits';
import { calculationSchema } from './calculation';
import { costStructureSchema } from './costStructure';
import { LANGUAGES } from './enums';
import { platformProfileSchema } from './platformProfile';
import { timestampSchema } from './primitives';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeRequestSchema = z.strictObject({ email: emailSchema, locale: z.enum(LANGUAGES) });

export const codeResponseSchema = z.object({
  challengeId: z.string(),
  expiresInSeconds: z.int(),
  resendInSeconds: z.int(),
});

export const sessionRequestSchema = z.strictObject({
  challengeId: z.string().max(64),
  code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});

export const sessionResponseSchema = z.object({ token: z.string(), userId: z.string() });

export const rateQuerySchema = z.strictObject({
  base: z.enum(COST_CURRENCIES),
  quote: z.enum(COST_CURRENCIES),
});

/** The most decimals that `rate` has in a response. */
export { EXCHANGE_RATE_DECIMALS } from '../money/exchange';

export const rateResponseSchema = z.object({ rate: z.number().positive(), date: z.iso.date() });

const ENVELOPE_FIELDS = { id: true, updatedAt: true, deleted: true } as const;

/** The schema of a sync record's `data`: the stored record without its envelope fields. */
export const RECORD_DATA_SCHEMAS = {
  profile: platformProfileSchema.omit(ENVELOPE_FIELDS),
  structure: costStructureSchema.omit(ENVELOPE_FIELDS),
  calculation: calculationSchema.omit(ENVELOPE_FIELDS),
};

/** `data` is null for a deleted record whose contents are purged. */
export const syncRecordSchema = z.strictObject({
  kind: z.enum(RECORD_KINDS),
  id: z.uuid(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  data: z.unknown(),
});

/** `changes` are validated one by one, so that an invalid record blocks no other. */
export const syncRequestSchema = z.strictObject({
  cursor: z.string().max(200).nullable(),
  changes: z
    .array(z.looseObject({ kind: z.string().max(64), id: z.string().max(64) }))
    .max(MAX_SYNC_RECORDS),
});

export const syncResponseSchema = z.object({
  changes: z.array(syncRecordSchema),
  rejected: z.array(z.object({ kind: z.string(), id: z.string(), reason: z.string() })),
  cursor: z.string(),
  more: z.boolean(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type CodeResponse = z.infer<typeof codeResponseSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type RateResponse = z.infer<typeof rateResponseSchema>;
