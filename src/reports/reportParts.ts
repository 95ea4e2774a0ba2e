import type { RowWindow } from '@/db/reportRepository';

export const REPORT_FORMATS = ['pdf', 'xlsx'] as const;

export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** Both formats are built in memory, which limits what a phone can hold in one file. */
export const MAX_ROWS_PER_FILE: Record<ReportFormat, number> = { pdf: 2000, xlsx: 20_000 };

/** The rows of a scope that go into one file. */
export interface ReportPart extends RowWindow {
  /** From 1. */
  partNumber: number;
  partCount: number;
}

/** Returns no part for a `rowCount` of 0. */
export function listReportParts(rowCount: number, format: ReportFormat): ReportPart[] {
  const maxRowCount = MAX_ROWS_PER_FILE[format];
  const partCount = Math.ceil(rowCount / maxRowCount);
  return Array.from({ length: partCount }, (_, index) => ({
    partNumber: index + 1,
    partCount,
    offset: index * maxRowCount,
    limit: Math.min(maxRowCount, rowCount - index * maxRowCount),
  }));
}
