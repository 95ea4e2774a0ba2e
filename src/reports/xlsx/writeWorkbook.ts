import { ignoreProgress, type ReportProgress } from '../progress';

import type { Sheet } from './cells';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The dynamic import keeps the xlsx library off the start path. */
export function loadWorkbookEncoder() {
  return import('./encodeWorkbook');
}

/** Returns an .xlsx file. Each sheet gets fitted columns and a frozen header row with filters. */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  reportProgress: ReportProgress = ignoreProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const { encodeWorkbook } = await loadWorkbookEncoder();
  return encodeWorkbook(sheets, reportProgress);
}
