import { and, between, desc, or, sql, type SQL } from 'drizzle-orm';

import { getTimeBounds } from '@/logic/dateRange';
import { groupEntriesById, type HistoryEntry } from '@/logic/history/historyEntry';
import { getSearchTerms, type HistoryFilter } from '@/logic/history/historyFilter';
import type { ListWindow } from '@/logic/history/listWindow';

import { selectCalculations } from './calculationRows';
import type { Session } from './database';
import { isInList, isNotDeleted } from './recordSql';
import { calculations } from './schema';

/** Counts each comparison once, from indexed columns only. */
export const ENTRY_COUNT = sql<number>`
  count(*) - count(comparison_group_id)
  + count(distinct comparison_group_id) filter (where comparison_group_id is not null)`;

export function matchesFilter({ searchText, source, range }: HistoryFilter): SQL | undefined {
  const bounds = range && getTimeBounds(range);
  return and(
    isNotDeleted(calculations),
    source ? sql`${calculations.sourceId} is ${source.id}` : undefined,
    bounds ? between(calculations.createdAt, bounds.firstTime, bounds.lastTime) : undefined,
    // Unlike LIKE, instr has no wildcard characters to escape.
    ...getSearchTerms(searchText).map((term) => sql`instr(${calculations.productKey}, ${term})`),
  );
}

/** Matches the oldest or newest row of each `groupBy` group among the rows that satisfy `where`. */
export function isEndOfGroup(end: 'oldest' | 'newest', where: SQL | undefined, groupBy: SQL): SQL {
  // Beside min() or max(), SQLite takes the other columns from the row that has that value.
  const endTime = end === 'oldest' ? sql`min(created_at)` : sql`max(created_at)`;
  return sql`rowid in (
    select row_id from (
      select rowid as row_id, ${endTime} from ${calculations}
      where ${where}
      group by ${groupBy}))`;
}

/** Returns a query for the `entry_id` of each entry that satisfies `where`, newest first. */
export function buildEntryIdQuery(where: SQL | undefined, { offset, limit }: ListWindow): SQL {
  return sql`
    select distinct coalesce(comparison_group_id, ${calculations.id}) as entry_id, created_at
    from ${calculations}
    where ${where}
    order by created_at desc, entry_id
    limit ${limit} offset ${offset}`;
}

/** Returns whole entries by id, also where `sourceId` matches only a part of a comparison. */
export async function selectEntries(
  session: Session,
  entryIds: readonly string[],
  sourceId?: string | null,
): Promise<Map<string, HistoryEntry>> {
  const records = await selectCalculations(session, {
    where: and(
      isNotDeleted(calculations),
      or(isInList(calculations.id, entryIds), isInList(calculations.comparisonGroupId, entryIds)),
    ),
    orderBy: [desc(calculations.profit), calculations.sourceId],
  });
  return groupEntriesById(records, sourceId);
}
