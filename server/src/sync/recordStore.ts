import type { SyncRecord } from '@/logic/records/api';
import { PURGE_AFTER_MS, type RecordKind } from '@/logic/records/apiLimits';

import type { Database } from '../database/database';

interface RecordRow {
  sequence: number;
  kind: RecordKind;
  id: string;
  updatedAt: number;
  deletedAt: number | null;
  data: string | null;
}

export interface StoredRecord {
  sequence: number;
  record: SyncRecord;
}

export interface RecordStore {
  /** Returns the highest sequence number ever assigned, over all accounts. */
  getCounter(): number;
  findRecord(accountId: string, kind: RecordKind, id: string): StoredRecord | undefined;
  /** Replaces any stored copy and assigns the next sequence number. */
  saveRecord(accountId: string, record: SyncRecord, now: number): void;
  /** Yields the records with `afterSequence < sequence <= lastSequence`, in sequence order. */
  iterateRecords(
    accountId: string,
    afterSequence: number,
    lastSequence: number,
  ): Iterable<StoredRecord>;
}

const SELECT_RECORDS = `
  SELECT sequence, kind, id, updated_at AS updatedAt, deleted_at AS deletedAt, data FROM records`;

function toStoredRecord({ sequence, deletedAt, data, ...envelope }: RecordRow): StoredRecord {
  const deleted = deletedAt !== null;
  return { sequence, record: { ...envelope, deleted, data: JSON.parse(data ?? 'null') } };
}

export function createRecordStore(database: Database): RecordStore {
  const selectCounter = database
    .prepare<[], number>("SELECT seq FROM sqlite_sequence WHERE name = 'records'")
    .pluck();
  const selectByKey = database.prepare<[string, string, string], RecordRow>(
    `${SELECT_RECORDS} WHERE account_id = ? AND kind = ? AND id = ?`,
  );
  const selectRange = database.prepare<[string, number, number], RecordRow>(
    `${SELECT_RECORDS} WHERE account_id = ? AND sequence > ? AND sequence <= ? ORDER BY sequence`,
  );
  const replaceRecord = database.prepare(
    `REPLACE INTO records (account_id, kind, id, updated_at, deleted_at, data)
     VALUES (?, ?, ?, ?, ?, ?)`,
  );

  return {
    getCounter: () => selectCounter.get() ?? 0,
    findRecord(accountId, kind, id) {
      const row = selectByKey.get(accountId, kind, id);
      return row && toStoredRecord(row);
    },
    saveRecord(accountId, { kind, id, updatedAt, deleted, data }, now) {
      const json = data === null ? null : JSON.stringify(data);
      replaceRecord.run(accountId, kind, id, updatedAt, deleted ? now : null, json);
    },
    *iterateRecords(accountId, afterSequence, lastSequence) {
      for (const row of selectRange.iterate(accountId, afterSequence, lastSequence)) {
        yield toStoredRecord(row);
      }
    },
  };
}

/** Keeps each row's key and `updated_at`, so that an older copy from a device still loses. */
export function purgeDeletedRecords(database: Database, now: number): void {
  database
    .prepare('UPDATE records SET data = NULL WHERE deleted_at <= ? AND data IS NOT NULL')
    .run(now - PURGE_AFTER_MS);
}
