import { and, count, eq, or, sql, type SQL } from 'drizzle-orm';

import { foldText } from '@/logic/foldText';
import type { HistoryEntry } from '@/logic/history/historyEntry';
import type { ListWindow } from '@/logic/history/listWindow';
import { listPriceTrends, type PriceTrend } from '@/logic/history/priceTrend';

import { selectCalculations } from './calculationRows';
import type { Database, Session } from './database';
import { buildEntryIdQuery, ENTRY_COUNT, isEndOfGroup, selectEntries } from './historySql';
import { getEditStamp, isNotDeleted } from './recordSql';
import { calculations } from './schema';

export interface ProductOverview {
  key: string;
  entryCount: number;
  latestEntry: HistoryEntry;
  trends: PriceTrend[];
}

/** A longer history is charted from a sample: one calculation per source and period. */
const MAX_UNSAMPLED_ROW_COUNT = 200;
const SAMPLED_PERIOD_COUNT = 60;

function isOfProduct(productKey: string): SQL | undefined {
  return and(eq(calculations.productKey, productKey), isNotDeleted(calculations));
}

async function selectProductEntries(session: Session, productKey: string, page: ListWindow) {
  const rows = await session.values<[string]>(buildEntryIdQuery(isOfProduct(productKey), page));
  const entryIds = rows.map(([entryId]) => entryId);
  const entriesById = await selectEntries(session, entryIds);
  return entryIds.flatMap((id) => entriesById.get(id) ?? []);
}

/** Returns the product's entries, newest first. */
export function listProductEntries(
  database: Database,
  productKey: string,
  page: ListWindow,
): Promise<HistoryEntry[]> {
  return database.read((session) => selectProductEntries(session, productKey, page));
}

function isInSample(productKey: string, durationMs: number): SQL | undefined {
  const periodMs = Math.ceil((durationMs + 1) / SAMPLED_PERIOD_COUNT);
  const series = sql`currency, source_id`;
  const seriesAndPeriod = sql`${series}, cast(created_at / ${periodMs} as integer)`;
  return or(
    isEndOfGroup('oldest', isOfProduct(productKey), series),
    isEndOfGroup('newest', isOfProduct(productKey), seriesAndPeriod),
  );
}

export function findProductOverview(
  database: Database,
  key: string,
): Promise<ProductOverview | null> {
  return database.read(async (session) => {
    const [latestEntry] = await selectProductEntries(session, key, { offset: 0, limit: 1 });
    const [totals] = await session
      .select({
        rowCount: count(),
        entryCount: ENTRY_COUNT,
        durationMs: sql<number>`max(created_at) - min(created_at)`,
      })
      .from(calculations)
      .where(isOfProduct(key));
    if (!latestEntry || !totals) return null;

    const { rowCount, entryCount, durationMs } = totals;
    const charted = await selectCalculations(session, {
      where: rowCount > MAX_UNSAMPLED_ROW_COUNT ? isInSample(key, durationMs) : isOfProduct(key),
      orderBy: [calculations.createdAt, calculations.sourceId],
    });
    return { key, entryCount, latestEntry, trends: listPriceTrends(charted) };
  });
}

export async function hasProduct(database: Database, productKey: string): Promise<boolean> {
  const rowCount = await database.read((session) =>
    session.$count(calculations, isOfProduct(productKey)),
  );
  return rowCount > 0;
}

/** If another product already has `productName`, the two become one. */
export async function renameProduct(
  database: Database,
  productKey: string,
  productName: string,
  now: number,
): Promise<void> {
  await database.write({ tables: ['calculations'] }, (session) =>
    session
      .update(calculations)
      .set({ productName, productKey: foldText(productName), ...getEditStamp(calculations, now) })
      .where(isOfProduct(productKey)),
  );
}

export async function listProductCalculationIds(
  database: Database,
  productKey: string,
): Promise<string[]> {
  const rows = await database.read((session) =>
    session.select({ id: calculations.id }).from(calculations).where(isOfProduct(productKey)),
  );
  return rows.map(({ id }) => id);
}
