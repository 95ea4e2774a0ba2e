import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { foldText } from '@/logic/foldText';
import type { Calculation, SourceSnapshot } from '@/logic/records/calculation';

import type { Session } from './database';
import { calculations } from './schema';
import { selectSnapshots, upsertSnapshots } from './snapshotRows';

type CalculationRow = typeof calculations.$inferSelect;

export interface CalculationQuery {
  where: SQL | undefined;
  orderBy?: (SQL | SQLiteColumn)[];
  limit?: number;
}

const NO_LIMIT = -1;
const INSERT_BATCH_SIZE = 1000;
const COLUMNS = getTableColumns(calculations);
const COLUMN_KEYS = Object.keys(COLUMNS) as (keyof CalculationRow)[];

function toCalculation(
  row: CalculationRow,
  sourceSnapshot: SourceSnapshot | undefined,
): Calculation {
  if (!sourceSnapshot) throw new Error(`source_snapshots has no row with id ${row.snapshotId}`);
  // Listed one by one, because rest syntax is several times slower over thousands of rows.
  return {
    id: row.id,
    currency: row.currency,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    deleted: row.deleted,
    productName: row.productName,
    productCost: row.productCost,
    foreignCost: row.foreignCost,
    units: row.units,
    packagingCost: row.packagingCost,
    weightGrams: row.weightGrams,
    shippingCost: row.shippingCost,
    otherCosts: row.otherCosts,
    adsPct: row.adsPct,
    affiliatePct: row.affiliatePct,
    rounding: row.rounding,
    sourceType: row.sourceType,
    sourceId: row.sourceId,
    suggestedPrice: row.suggestedPrice,
    manualPrice: row.manualPrice,
    resultPrice: row.resultPrice,
    profit: row.profit,
    netMarginPct: row.netMarginPct,
    comparisonGroupId: row.comparisonGroupId,
    overweightPlatforms: row.overweightPlatforms,
    target: { kind: row.targetKind, value: row.targetValue },
    sourceSnapshot,
  };
}

function toColumnValues(
  calculation: Calculation,
  snapshotId: number | undefined,
  unsent: boolean,
): unknown[] {
  const row: Record<keyof CalculationRow, unknown> = {
    productKey: foldText(calculation.productName),
    targetKind: calculation.target.kind,
    targetValue: calculation.target.value,
    snapshotId,
    unsent,
    ...calculation,
  };
  return COLUMN_KEYS.map((key) => row[key]);
}

/** Calculations with equal snapshots share one `sourceSnapshot` object. */
export async function selectCalculations(
  session: Session,
  { where, orderBy = [], limit = NO_LIMIT }: CalculationQuery,
): Promise<Calculation[]> {
  const rows = await session
    .select()
    .from(calculations)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const snapshots = await selectSnapshots(
    session,
    rows.map((row) => row.snapshotId),
  );
  return rows.map((row) => toCalculation(row, snapshots.get(row.snapshotId)));
}

/** Inserts `records` exactly as given, replacing any row with the same id. */
export async function replaceCalculations(
  session: Session,
  records: readonly Calculation[],
  { unsent }: { unsent: boolean },
): Promise<void> {
  const snapshotIds = await upsertSnapshots(
    session,
    records.map((record) => record.sourceSnapshot),
  );
  const columnNames = sql.raw(COLUMN_KEYS.map((key) => COLUMNS[key].name).join(', '));
  const arrayElements = sql.raw(COLUMN_KEYS.map((_, index) => `value ->> ${index}`).join(', '));

  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    const batch = records
      .slice(start, start + INSERT_BATCH_SIZE)
      .map((record) => toColumnValues(record, snapshotIds.get(record.sourceSnapshot), unsent));
    // One JSON parameter per batch avoids building and binding 30 parameters per row.
    await session.run(sql`
      insert or replace into ${calculations} (${columnNames})
      select ${arrayElements} from json_each(${JSON.stringify(batch)})
    `);
  }
}
