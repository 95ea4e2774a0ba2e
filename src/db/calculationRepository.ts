import { and, desc, eq } from 'drizzle-orm';

import type { Calculation } from '@/logic/records/calculation';

import { replaceCalculations, selectCalculations } from './calculationRows';
import type { Database } from './database';
import { getEditStamp, isInList, isNotDeleted } from './recordSql';
import { calculations } from './schema';

/** Saves new `records` in one transaction: all of them or none. */
export function insertCalculations(
  database: Database,
  records: readonly Calculation[],
): Promise<void> {
  return database.write({ tables: ['calculations'] }, (session) =>
    replaceCalculations(session, records, { unsent: true }),
  );
}

export async function findCalculation(database: Database, id: string): Promise<Calculation | null> {
  const where = and(eq(calculations.id, id), isNotDeleted(calculations));
  const [calculation] = await database.read((session) => selectCalculations(session, { where }));
  return calculation ?? null;
}

/** Returns the calculations of one comparison, most profitable first. */
export function listComparisonGroup(database: Database, groupId: string): Promise<Calculation[]> {
  return database.read((session) =>
    selectCalculations(session, {
      where: and(eq(calculations.comparisonGroupId, groupId), isNotDeleted(calculations)),
      orderBy: [desc(calculations.profit), calculations.sourceId],
    }),
  );
}

async function setDeletedFlag(
  database: Database,
  ids: readonly string[],
  deleted: boolean,
  now: number,
): Promise<void> {
  await database.write({ tables: ['calculations'] }, (session) =>
    session
      .update(calculations)
      .set({ deleted, ...getEditStamp(calculations, now) })
      .where(isInList(calculations.id, ids)),
  );
}

export function deleteCalculations(
  database: Database,
  ids: readonly string[],
  now: number,
): Promise<void> {
  return setDeletedFlag(database, ids, true, now);
}

/** Undoes `deleteCalculations`. */
export function restoreCalculations(
  database: Database,
  ids: readonly string[],
  now: number,
): Promise<void> {
  return setDeletedFlag(database, ids, false, now);
}
