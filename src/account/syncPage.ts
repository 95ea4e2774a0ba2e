import { z } from 'zod';

import type { RecordsByKind, ServerChanges } from '@/db/syncRepository';
import type { SyncRecord } from '@/logic/records/api';
import {
  MAX_SYNC_PAGE_BYTES,
  MAX_SYNC_RECORDS,
  RECORD_KINDS,
  type RecordKind,
} from '@/logic/records/apiLimits';
import { calculationSchema, type SourceSnapshot } from '@/logic/records/calculation';
import { costStructureSchema } from '@/logic/records/costStructure';
import { platformProfileSchema } from '@/logic/records/platformProfile';

export interface OutgoingPage {
  changes: SyncRecord[];
  /** True if the page ended at a limit, so more unsent records may follow. */
  isFull: boolean;
}

/** Takes records in order until the page reaches MAX_SYNC_RECORDS or MAX_SYNC_PAGE_BYTES. */
export function buildOutgoingPage(records: RecordsByKind): OutgoingPage {
  const encoder = new TextEncoder();
  const changes: SyncRecord[] = [];
  let byteCount = 0;
  for (const kind of RECORD_KINDS) {
    for (const { id, updatedAt, deleted, ...data } of records[kind]) {
      const change = { kind, id, updatedAt, deleted, data };
      changes.push(change);
      byteCount += encoder.encode(JSON.stringify(change)).length;
      if (changes.length === MAX_SYNC_RECORDS || byteCount >= MAX_SYNC_PAGE_BYTES) {
        return { changes, isFull: true };
      }
    }
  }
  return { changes, isFull: false };
}

function isPurged(change: SyncRecord): boolean {
  return change.deleted && change.data === null;
}

/** Validates each distinct snapshot once: it is most of a calculation, and a page repeats a few. */
function createCalculationPageSchema() {
  const snapshotsByJson = new Map<string, SourceSnapshot | undefined>();
  const sourceSnapshot = z
    .transform((value) => {
      const json = JSON.stringify(value);
      if (!snapshotsByJson.has(json)) {
        snapshotsByJson.set(json, calculationSchema.shape.sourceSnapshot.safeParse(value).data);
      }
      return snapshotsByJson.get(json);
    })
    .nonoptional();
  return calculationSchema.extend({ sourceSnapshot }).array();
}

/** Returns null if a record fails this release's schema, which means a later release wrote it. */
export function parseServerChanges(changes: readonly SyncRecord[]): ServerChanges | null {
  const listRecords = (kind: RecordKind) =>
    changes
      .filter((change) => change.kind === kind && !isPurged(change))
      .map(({ id, updatedAt, deleted, data }) => ({ ...(data ?? {}), id, updatedAt, deleted }));

  const profile = platformProfileSchema.array().safeParse(listRecords('profile')).data;
  const structure = costStructureSchema.array().safeParse(listRecords('structure')).data;
  const calculation = createCalculationPageSchema().safeParse(listRecords('calculation')).data;
  if (!profile || !structure || !calculation) return null;
  return { records: { profile, structure, calculation }, tombstones: changes.filter(isPurged) };
}
