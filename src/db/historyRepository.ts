import { and, sql } from 'drizzle-orm';

import type { HistoryEntry } from '@/logic/history/historyEntry';
import type { HistoryFilter } from '@/logic/history/historyFilter';
import type { ListWindow } from '@/logic/history/listWindow';
import type { FeeSource } from '@/logic/records/feeSource';

import { selectCalculations } from './calculationRows';
import type { Database, Session } from './database';
import {
  buildEntryIdQuery,
  ENTRY_COUNT,
  isEndOfGroup,
  matchesFilter,
  selectEntries,
} from './historySql';
import { isNotDeleted } from './recordSql';
import { calculations } from './schema';

/** A product with only those of its entries that match the filter. */
export interface HistoryProduct {
  /** `foldText` of the product's name. */
  key: string;
  entryCount: number;
  /** The newest entries, at most PREVIEW_WINDOW.limit. */
  entries: HistoryEntry[];
}

interface HistoryCounts {
  productCount: number;
  entryCount: number;
}

const PREVIEW_WINDOW: ListWindow = { offset: 0, limit: 3 };

async function selectProductPreviews(session: Session, filter: HistoryFilter, page: ListWindow) {
  const isOfProduct = and(
    sql`${calculations.productKey} = page.product_key`,
    matchesFilter({ ...filter, searchText: '' }),
  );
  // The index yields rows in the requested order, so DISTINCT keeps each product's newest row
  // and the scan ends as soon as the page is full. GROUP BY would read every row for every page.
  const rows = await session.values<[string, number, string]>(sql`
    select
      page.product_key,
      (select ${ENTRY_COUNT} from ${calculations} where ${isOfProduct}),
      (select json_group_array(entry_id) from (${buildEntryIdQuery(isOfProduct, PREVIEW_WINDOW)}))
    from (
      select distinct product_key from ${calculations} indexed by calculations_by_date
      where ${matchesFilter(filter)}
      order by created_at desc, product_key
      limit ${page.limit} offset ${page.offset}
    ) as page`);
  return rows.map(([key, entryCount, entryIdsJson]) => ({
    key,
    entryCount,
    entryIds: JSON.parse(entryIdsJson) as string[],
  }));
}

/** Returns products by their newest matching entry, newest first, then by name. */
export function listHistoryProducts(
  database: Database,
  filter: HistoryFilter,
  page: ListWindow,
): Promise<HistoryProduct[]> {
  return database.read(async (session) => {
    const previews = await selectProductPreviews(session, filter, page);
    const allEntryIds = previews.flatMap(({ entryIds }) => entryIds);
    const entriesById = await selectEntries(session, allEntryIds, filter.source?.id);
    return previews.map(({ key, entryCount, entryIds }) => ({
      key,
      entryCount,
      entries: entryIds.flatMap((id) => entriesById.get(id) ?? []),
    }));
  });
}

export async function countHistory(
  database: Database,
  filter: HistoryFilter,
): Promise<HistoryCounts> {
  // With a date range, SQLite would pick calculations_by_date and then sort every matching row.
  const [productCount, entryCount] = await database.read((session) =>
    session.get<[number, number]>(sql`
      select count(*), total(entry_count) from (
        select ${ENTRY_COUNT} as entry_count from ${calculations} indexed by calculations_by_product
        where ${matchesFilter(filter)}
        group by product_key)`),
  );
  return { productCount, entryCount };
}

/** Returns every source that has a calculation, deleted or not, with its newest snapshot. */
export async function listHistorySources(database: Database): Promise<FeeSource[]> {
  const where = isEndOfGroup('newest', isNotDeleted(calculations), sql`source_id`);
  const records = await database.read((session) => selectCalculations(session, { where }));
  return records.map(({ sourceId, sourceSnapshot }) => ({
    id: sourceId,
    snapshot: sourceSnapshot,
  }));
}
