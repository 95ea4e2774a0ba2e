import { and, eq, lt, not, notExists, notInArray, type SQL } from 'drizzle-orm';

import { PURGE_AFTER_MS, RECORD_KINDS } from '@/logic/records/apiLimits';

import { selectAccount } from './accountRepository';
import type { Database, Session } from './database';
import { RATE_CACHE_VALUE } from './rateCacheRepository';
import { isNotDeleted, type RecordTable } from './recordSql';
import { isDeleted, isUnsent, TABLES_BY_KIND } from './recordTables';
import { calculations, sourceSnapshots, storedValues, tombstones } from './schema';
import { SETTINGS_VALUE } from './settingsRepository';
import { upsertTombstones } from './tombstoneRepository';

/** An allow-list, so that a stored value added later is erased unless it is listed here. */
const KEYS_KEPT_ON_ERASE = [SETTINGS_VALUE.key, RATE_CACHE_VALUE.key, 'entitlement'];

/** Undefined matches every row. */
type RowFilter = (table: RecordTable) => SQL | undefined;

async function countRecords(session: Session, filter: RowFilter): Promise<number> {
  let recordCount = 0;
  for (const table of Object.values(TABLES_BY_KIND)) {
    recordCount += await session.$count(table, filter(table));
  }
  return recordCount;
}

export function countLiveRecords(session: Session): Promise<number> {
  return countRecords(session, isNotDeleted);
}

/** Includes unsent deletes. */
export function countUnsentRecords(session: Session): Promise<number> {
  return countRecords(session, isUnsent);
}

/** Also removes the snapshots that no calculation references, which hold names and fees. */
async function removeRecords(session: Session, filter: RowFilter): Promise<void> {
  for (const table of Object.values(TABLES_BY_KIND)) {
    await session.delete(table).where(filter(table));
  }
  const references = session
    .select({ snapshotId: calculations.snapshotId })
    .from(calculations)
    .where(eq(calculations.snapshotId, sourceSnapshots.id));
  await session.delete(sourceSnapshots).where(notExists(references));
}

/** Removes deleted records of any age, and the tombstones. */
export async function removeDeletedRecords(session: Session): Promise<void> {
  await removeRecords(session, isDeleted);
  await session.delete(tombstones);
}

async function replaceWithTombstones(session: Session, filter: RowFilter): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const table = TABLES_BY_KIND[kind];
    const rows = await session
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(filter(table));
    const versions = rows.map((row) => ({ kind, ...row }));
    await upsertTombstones(session, versions);
  }
  await removeRecords(session, filter);
}

/** Erases records deleted over 30 days before `now`, except deletes that their owner lacks. */
export function purgeDeletedRecords(database: Database, now: number): Promise<void> {
  const isExpired: RowFilter = (table) =>
    and(isDeleted(table), lt(table.updatedAt, now - PURGE_AFTER_MS));

  // No screen shows these rows, so no query has to refetch.
  return database.write({ tables: [] }, async (session) => {
    if (await selectAccount(session)) {
      await replaceWithTombstones(session, (table) => and(isExpired(table), not(isUnsent(table))));
    } else {
      await removeRecords(session, isExpired);
    }
  });
}

/** Removes every record, their owner, and each stored value that can hold the seller's content. */
export async function eraseLocalData(session: Session): Promise<void> {
  await removeRecords(session, () => undefined);
  await session.delete(tombstones);
  await session.delete(storedValues).where(notInArray(storedValues.key, KEYS_KEPT_ON_ERASE));
}
