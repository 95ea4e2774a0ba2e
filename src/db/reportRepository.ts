import { and, between, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import { getTimeBounds } from '@/logic/dateRange';
import { foldText } from '@/logic/foldText';
import type { Calculation } from '@/logic/records/calculation';
import type { RecordScopeKind, ReportScope } from '@/logic/reportScope';

import { selectCalculations } from './calculationRows';
import type { Database } from './database';
import { isInList, isNotDeleted } from './recordSql';
import { calculations } from './schema';

export interface RowWindow {
  offset: number;
  limit: number;
}

/** Newest first. A batch is alphabetical, and a comparison is contiguous and ranked by profit. */
const REPORT_ORDER = [
  desc(calculations.createdAt),
  calculations.productKey,
  calculations.comparisonGroupId,
  desc(calculations.profit),
  calculations.sourceId,
  calculations.id,
];

function getScopeCondition(scope: ReportScope): SQL | undefined {
  switch (scope.kind) {
    case 'calculation':
      return eq(calculations.id, scope.calculationId);
    case 'comparison':
      return eq(calculations.comparisonGroupId, scope.comparisonGroupId);
    case 'product':
      return eq(calculations.productKey, scope.productKey);
    case 'batch':
      return eq(calculations.createdAt, scope.savedAt);
    case 'period': {
      if (!scope.range) return undefined;
      const { firstTime, lastTime } = getTimeBounds(scope.range);
      return between(calculations.createdAt, firstTime, lastTime);
    }
  }
}

function isInScope(scope: ReportScope): SQL | undefined {
  return and(isNotDeleted(calculations), getScopeCondition(scope));
}

export async function countScopeCalculations(
  database: Database,
  scope: ReportScope,
): Promise<number> {
  const [row] = await database.read((session) =>
    session.select({ rowCount: count() }).from(calculations).where(isInScope(scope)),
  );
  return row?.rowCount ?? 0;
}

/** A report fixes its ids first, so a write between its batches cannot skip or repeat a row. */
export async function listScopeIds(
  database: Database,
  scope: ReportScope,
  { offset, limit }: RowWindow,
): Promise<string[]> {
  const rows = await database.read((session) =>
    session
      .select({ id: calculations.id })
      .from(calculations)
      .where(isInScope(scope))
      .orderBy(...REPORT_ORDER)
      .limit(limit)
      .offset(offset),
  );
  return rows.map((row) => row.id);
}

/** Returns the calculations in report order, whatever the order of `ids`. */
export function listCalculationsByIds(
  database: Database,
  ids: readonly string[],
): Promise<Calculation[]> {
  const where = and(isInList(calculations.id, ids), isNotDeleted(calculations));
  return database.read((session) => selectCalculations(session, { where, orderBy: REPORT_ORDER }));
}

export async function findNewestInScope(
  database: Database,
  scope: ReportScope,
): Promise<Calculation | null> {
  const [calculation] = await database.read((session) =>
    selectCalculations(session, { where: isInScope(scope), orderBy: REPORT_ORDER, limit: 1 }),
  );
  return calculation ?? null;
}

const SCOPE_COLUMNS = {
  calculation: calculations.id,
  comparison: calculations.comparisonGroupId,
  product: calculations.productKey,
};

interface ScopeSearch {
  kind: RecordScopeKind;
  productText: string;
  limit: number;
}

/** Returns one calculation for each of the newest scopes whose product name contains `productText`. */
export async function searchScopes(
  database: Database,
  { kind, productText, limit }: ScopeSearch,
): Promise<Calculation[]> {
  const scopeColumn = SCOPE_COLUMNS[kind];
  const matchesProduct = sql`instr(${calculations.productKey}, ${foldText(productText)}) > 0`;
  const rows = await database.read((session) =>
    session
      // With max(), SQLite takes `id` from the group's newest row.
      .select({
        id: calculations.id,
        newestTime: sql`max(${calculations.createdAt})`.as('newest_time'),
      })
      .from(calculations)
      .where(and(isNotDeleted(calculations), isNotNull(scopeColumn), matchesProduct))
      .groupBy(scopeColumn)
      .orderBy(({ newestTime }) => desc(newestTime))
      .limit(limit),
  );
  return listCalculationsByIds(
    database,
    rows.map((row) => row.id),
  );
}
