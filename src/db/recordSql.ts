import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { calculations, profiles, structures } from './schema';

export type RecordTable = typeof profiles | typeof structures | typeof calculations;

/** A literal rather than a parameter, so that SQLite can match the partial indexes. */
export function isNotDeleted(table: RecordTable): SQL {
  return sql`${table.deleted} = 0`;
}

/** Binds `values` as one parameter, so the list can exceed SQLite's 32,766 variables. */
export function isInList(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Returns the columns that every local edit sets. `updatedAt` rises even if the clock fell. */
export function getEditStamp(table: RecordTable, now: number) {
  return { updatedAt: sql<number>`max(${now}, ${table.updatedAt} + 1)`, unsent: true };
}

/** Returns the metadata columns of a row that is created locally at `now`. */
export function getCreationStamp(now: number) {
  return { createdAt: now, updatedAt: now, deleted: false, unsent: true };
}
