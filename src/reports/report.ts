import { listComparisonGroup } from '@/db/calculationRepository';
import type { Database } from '@/db/database';
import { groupItems, isNonEmpty } from '@/logic/collections';
import type { ReportScope } from '@/logic/reportScope';

import type { ReportProgress } from './progress';
import type { ReportPart } from './reportParts';
import { createReportRow, loadReportRows, type ReportRow, type RowGroup } from './reportRows';

/** The content of one file. */
export interface Report {
  scope: ReportScope;
  part: ReportPart;
  /** Newest first. */
  rows: RowGroup;
}

export async function loadReport(
  database: Database,
  { scope, part }: Omit<Report, 'rows'>,
  reportProgress: ReportProgress,
): Promise<Report> {
  const rows = await loadReportRows(database, scope, part, reportProgress);
  if (!isNonEmpty(rows)) throw new Error(`scope has no calculation at offset ${part.offset}`);
  return { scope, part, rows };
}

/** Returns each comparison of `report` with all its rows, most profitable first. */
export async function loadComparisons(
  database: Database,
  { scope, rows }: Report,
): Promise<ReportRow[][]> {
  // The report of one calculation must not disclose the others of its comparison.
  if (scope.kind === 'calculation') return [];

  const comparisons: ReportRow[][] = [];
  for (const group of groupItems(rows, (row) => row.calculation.comparisonGroupId)) {
    const groupId = group[0].calculation.comparisonGroupId;
    if (groupId === null) continue;
    // A part can begin or end inside a comparison, whose ranking needs the other rows too.
    const isAtPartEdge = group[0] === rows[0] || group.at(-1) === rows.at(-1);
    comparisons.push(
      isAtPartEdge ? (await listComparisonGroup(database, groupId)).map(createReportRow) : group,
    );
  }
  return comparisons;
}
