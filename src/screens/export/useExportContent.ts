import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { countScopeCalculations } from '@/db/reportRepository';
import { isNonEmpty } from '@/logic/collections';
import type { ReportScope } from '@/logic/reportScope';
import type { Report } from '@/reports/report';
import { listReportParts, type ReportFormat, type ReportPart } from '@/reports/reportParts';
import { loadReportRows } from '@/reports/reportRows';
import { useDatabase } from '@/state/appContext';

/** Shows the largest comparison whole. */
const PREVIEW_ROW_COUNT = 6;

interface ContentRequest {
  scope: ReportScope;
  format: ReportFormat;
  partNumber: number;
}

export interface ExportContent {
  rowCount: number;
  parts: ReportPart[];
  /** The selected part with only its first rows, or null if the scope is empty. */
  preview: Report | null;
}

async function loadExportContent(
  database: Database,
  { scope, format, partNumber }: ContentRequest,
): Promise<ExportContent> {
  const rowCount = await countScopeCalculations(database, scope);
  const parts = listReportParts(rowCount, format);
  const part = parts[partNumber - 1] ?? parts[0];
  if (!part) return { rowCount, parts, preview: null };
  const rows = await loadReportRows(database, scope, { ...part, limit: PREVIEW_ROW_COUNT });
  return { rowCount, parts, preview: isNonEmpty(rows) ? { scope, part, rows } : null };
}

export function useExportContent(request: ContentRequest) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['calculations', 'exportContent', request],
    queryFn: () => loadExportContent(database, request),
    placeholderData: keepPreviousData,
  });
}
