import { and, getTableColumns, not, sql } from 'drizzle-orm';

import type { Calculation } from '@/logic/records/calculation';
import type { CostStructure } from '@/logic/records/costStructure';
import type { PlatformProfile } from '@/logic/records/platformProfile';

import { replaceCalculations, selectCalculations } from './calculationRows';
import type { Session } from './database';
import { isInList, type RecordTable } from './recordSql';
import { isUnsent, TABLES_BY_KIND, type RecordVersion } from './recordTables';
import { calculations, profiles, structures } from './schema';
import { upsertTombstones } from './tombstoneRepository';

export interface RecordsByKind {
  profile: PlatformProfile[];
  structure: CostStructure[];
  calculation: Calculation[];
}

export interface ServerChanges {
  records: RecordsByKind;
  /** Deleted records whose contents the server has purged. */
  tombstones: RecordVersion[];
}

function getRecordColumns<Table extends RecordTable>(table: Table) {
  const { unsent, ...recordColumns } = getTableColumns(table);
  return recordColumns;
}

/** Omits each table that has no element in `versions`. */
function groupByTable(versions: readonly RecordVersion[]): [RecordTable, RecordVersion[]][] {
  const kinds = new Set(versions.map((version) => version.kind));
  return [...kinds].map((kind) => [
    TABLES_BY_KIND[kind],
    versions.filter((version) => version.kind === kind),
  ]);
}

function hasIdOf(table: RecordTable, records: readonly { id: string }[]) {
  const ids = records.map((record) => record.id);
  return isInList(table.id, ids);
}

/** Returns the `limit` oldest unsent records of each kind, except those in `excludedIds`. */
export async function selectUnsentRecords(
  session: Session,
  excludedIds: readonly string[],
  limit: number,
): Promise<RecordsByKind> {
  // Rows in rowid order share database pages, which makes clearing their flags cheap. The unary
  // plus keeps SQLite on the index of unsent rows instead of scanning the table.
  const isInBatch = (table: RecordTable) => sql`rowid in (
    select rowid from ${table}
    where ${isUnsent(table)} and not ${isInList(table.id, excludedIds)}
    order by +rowid limit ${limit}
  )`;
  return {
    profile: await session
      .select(getRecordColumns(profiles))
      .from(profiles)
      .where(isInBatch(profiles)),
    structure: await session
      .select(getRecordColumns(structures))
      .from(structures)
      .where(isInBatch(structures)),
    calculation: await selectCalculations(session, { where: isInBatch(calculations) }),
  };
}

/** A row that was edited after `versions` were read has a later stamp, and stays unsent. */
export async function markVersionsSent(
  session: Session,
  versions: readonly RecordVersion[],
): Promise<void> {
  for (const [table, tableVersions] of groupByTable(versions)) {
    const pairsJson = JSON.stringify(tableVersions.map(({ id, updatedAt }) => [id, updatedAt]));
    const sentPairs = sql`select value ->> 0, value ->> 1 from json_each(${pairsJson})`;
    await session
      .update(table)
      .set({ unsent: false })
      .where(sql`(${table.id}, ${table.updatedAt}) in (${sentPairs})`);
  }
}

export async function markAllRecordsUnsent(session: Session): Promise<void> {
  for (const table of Object.values(TABLES_BY_KIND)) {
    await session.update(table).set({ unsent: true });
  }
}

/** Overwrites local rows without comparing stamps, except the rows that are unsent. */
export async function applyServerChanges(
  session: Session,
  { records, tombstones }: ServerChanges,
): Promise<void> {
  for (const [table, versions] of groupByTable(tombstones)) {
    await deleteSentRows(session, table, versions);
  }
  await upsertTombstones(session, tombstones);

  for (const profile of await deleteSentRows(session, profiles, records.profile)) {
    await session.insert(profiles).values({ ...profile, unsent: false });
  }
  for (const structure of await deleteSentRows(session, structures, records.structure)) {
    await session.insert(structures).values({ ...structure, unsent: false });
  }
  const newCalculations = await deleteSentRows(session, calculations, records.calculation);
  await replaceCalculations(session, newCalculations, { unsent: false });
}

/** Deletes the rows of `records` unless they are unsent. Returns the records left without a row. */
async function deleteSentRows<Item extends { id: string }>(
  session: Session,
  table: RecordTable,
  records: readonly Item[],
): Promise<Item[]> {
  if (records.length === 0) return [];
  await session.delete(table).where(and(hasIdOf(table, records), not(isUnsent(table))));
  const unsentRows = await session
    .select({ id: table.id })
    .from(table)
    .where(hasIdOf(table, records));
  const unsentIds = new Set(unsentRows.map((row) => row.id));
  return records.filter((record) => !unsentIds.has(record.id));
}
