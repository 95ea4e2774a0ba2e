import { and, eq, lt, not, notExists, notInArray, type SQL } from 'drizzle-orm';

import { PURGE_AFTER_MS } from '@/logic/records/apiLimits';

import { selectAccount } from './accountRepository';
import type { Database, Session } from './database';
import { RATE_CACHE_VALUE } from './rateCacheRepository';
import { isNotDeleted, type RecordTable } from './recordSql';
import { isDeleted, isUnsent, TABLES_BY_KIND } from './recordTables';
import { calculations, sourceSnapshots, storedValues } from './schema';
import { SETTINGS_VALUE } from './settingsRepository';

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

export function removeDeletedRecords(session: Session): Promise<void> {
  return removeRecords(session, isDeleted);
}

/** Removes records deleted over 30 days before `now`, except deletes that the owner lacks. */
export function purgeDeletedRecords(database: Database, now: number): Promise<void> {
  // No screen shows these rows, so no query has to refetch.
  return database.write({ tables: [] }, async (session) => {
    const hasOwner = (await selectAccount(session)) !== null;
    await removeRecords(session, (table) =>
      and(
        isDeleted(table),
        lt(table.updatedAt, now - PURGE_AFTER_MS),
        hasOwner ? not(isUnsent(table)) : undefined,
      ),
    );
  });
}

/** Removes every record, their owner, and each stored value that can hold the seller's content. */
export async function eraseLocalData(session: Session): Promise<void> {
  await removeRecords(session, () => undefined);
  await session.delete(storedValues).where(notInArray(storedValues.key, KEYS_KEPT_ON_ERASE));
}
