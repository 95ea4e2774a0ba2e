import type { Database } from '@/db/database';
import { listCalculationsByIds, listScopeIds, type RowWindow } from '@/db/reportRepository';
import { groupItems, memoize, type NonEmptyArray } from '@/logic/collections';
import { foldText } from '@/logic/foldText';
import type { Breakdown } from '@/logic/pricing/breakdown';
import { getSavedBreakdown } from '@/logic/pricing/savedCalculation';
import type { Calculation } from '@/logic/records/calculation';
import type { ReportScope } from '@/logic/reportScope';

import { ignoreProgress, mapBatches } from './progress';

/** What the preview, the workbook and the PDF are all built from. */
export interface ReportRow {
  calculation: Calculation;
  breakdown: Breakdown;
}

export type RowGroup = NonEmptyArray<ReportRow>;

export function createReportRow(calculation: Calculation): ReportRow {
  return { calculation, breakdown: getSavedBreakdown(calculation) };
}

/** Returns the rows of `scope` that fall in `rowWindow`, newest first. */
export async function loadReportRows(
  database: Database,
  scope: ReportScope,
  rowWindow: RowWindow,
  reportProgress = ignoreProgress,
): Promise<ReportRow[]> {
  return mapBatches(
    await listScopeIds(database, scope, rowWindow),
    async (ids) => (await listCalculationsByIds(database, ids)).map(createReportRow),
    reportProgress,
  );
}

/** Returns the message key that says where the price of `calculation` came from. */
export function getPriceLabelKey({ comparisonGroupId, resultPrice, suggestedPrice }: Calculation) {
  if (comparisonGroupId !== null) return 'reports.comparisonPrice';
  return resultPrice === suggestedPrice ? 'pricing.suggestedPrice' : 'reports.typedPrice';
}

export function groupByCurrency(rows: readonly ReportRow[]): RowGroup[] {
  return groupItems(rows, (row) => row.calculation.currency);
}

export function groupBySource(rows: readonly ReportRow[]): RowGroup[] {
  return groupItems(rows, ({ calculation }) => `${calculation.sourceId} ${calculation.currency}`);
}

/** Groups are alphabetical. */
export function groupByProduct(rows: readonly ReportRow[]): RowGroup[] {
  const foldName = memoize(foldText);
  const getKey = (row: ReportRow) => foldName(row.calculation.productName);
  return groupItems(rows, getKey).sort(([left], [right]) =>
    getKey(left) < getKey(right) ? -1 : 1,
  );
}

/** Returns the newest row of each product, platform and currency. `rows` are newest first. */
export function listLatestRows(rows: readonly ReportRow[]): ReportRow[] {
  return groupByProduct(rows).flatMap((productRows) =>
    groupBySource(productRows).map(([newestRow]) => newestRow),
  );
}

/** Equal profits share a rank. */
export function getRank(profit: number, allProfits: readonly number[]): number {
  return 1 + allProfits.filter((otherProfit) => otherProfit > profit).length;
}
