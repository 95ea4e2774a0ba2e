import { sql, type SQL } from 'drizzle-orm';

import type { RecordKind } from '@/logic/records/apiLimits';

import type { TableName } from './database';
import type { RecordTable } from './recordSql';
import { calculations, profiles, structures } from './schema';

export interface RecordVersion {
  kind: RecordKind;
  id: string;
  updatedAt: number;
}

export const TABLES_BY_KIND: Record<RecordKind, RecordTable> = {
  profile: profiles,
  structure: structures,
  calculation: calculations,
};

export const TABLE_NAMES_BY_KIND: Record<RecordKind, TableName> = {
  profile: 'profiles',
  structure: 'structures',
  calculation: 'calculations',
};

// Both conditions use a literal, so that SQLite can match the partial indexes.

export function isUnsent(table: RecordTable): SQL {
  return sql`${table.unsent} = 1`;
}

export function isDeleted(table: RecordTable): SQL {
  return sql`${table.deleted} = 1`;
}
