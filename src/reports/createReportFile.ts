import type { Database } from '@/db/database';
import type { Localizer } from '@/i18n/localizer';
import type { ReportScope } from '@/logic/reportScope';
import type { FileServices, SharedFile } from '@/services/fileServices';

import { getReportFileName } from './fileName';
import { memoizeLocalizer } from './memoizeLocalizer';
import { renderReportHtml } from './pdf/renderReportHtml';
import { sliceProgress, type ReportProgress } from './progress';
import { loadComparisons, loadReport, type Report } from './report';
import type { ReportFormat, ReportPart } from './reportParts';
import { createReportSheets } from './workbook/createReportSheets';
import { writeWorkbook, XLSX_MIME_TYPE } from './xlsx/writeWorkbook';

export interface ReportRequest {
  scope: ReportScope;
  format: ReportFormat;
  part: ReportPart;
}

interface ReportEnvironment extends Pick<FileServices, 'renderPdf'> {
  database: Database;
  localizer: Localizer;
  now: number;
}

type FileContent = Omit<SharedFile, 'fileName'>;

async function createPdfContent(
  report: Report,
  { localizer, now, renderPdf }: ReportEnvironment,
  reportProgress: ReportProgress,
): Promise<FileContent> {
  const html = renderReportHtml(report, localizer, now);
  await reportProgress(0.5);
  return { mimeType: 'application/pdf', bytes: await renderPdf(html) };
}

async function createWorkbookContent(
  report: Report,
  { database, localizer }: ReportEnvironment,
  reportProgress: ReportProgress,
): Promise<FileContent> {
  const content = { rows: report.rows, comparisons: await loadComparisons(database, report) };
  const sheets = await createReportSheets(
    content,
    localizer,
    sliceProgress(reportProgress, 0, 0.2),
  );
  const bytes = await writeWorkbook(sheets, sliceProgress(reportProgress, 0.2, 1));
  return { mimeType: XLSX_MIME_TYPE, bytes };
}

/** Builds the file in memory, so a failure or a cancel leaves nothing on disk. */
export async function createReportFile(
  request: ReportRequest,
  environment: ReportEnvironment,
  reportProgress: ReportProgress,
): Promise<SharedFile> {
  const { database, now } = environment;
  const localizer = memoizeLocalizer(environment.localizer);
  const createContent = request.format === 'pdf' ? createPdfContent : createWorkbookContent;
  const report = await loadReport(database, request, sliceProgress(reportProgress, 0, 0.3));
  const content = await createContent(
    report,
    { ...environment, localizer },
    sliceProgress(reportProgress, 0.3, 1),
  );
  await reportProgress(1);
  return { fileName: getReportFileName(report, request.format, localizer, now), ...content };
}
