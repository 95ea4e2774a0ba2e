import { unzipSync } from 'fflate';
import { utils, writeXLSX, type WorkSheet } from 'xlsx';

import { sliceProgress, type ReportProgress } from '../progress';

import type { Cell, FormattedNumber, Sheet } from './cells';
import { compressArchive } from './compressArchive';
import { styleHeaderRows } from './styleHeaderRows';

// Widths are in characters.
const MAX_COLUMN_WIDTH = 90;
const CELL_PADDING = 3;
/** Keeps a centered header clear of its filter button. */
const HEADER_PADDING = 5;

/** Excel decodes `_x0041_` as "A" unless its first underscore is itself encoded. */
const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f]{4}_)/gi;
const XML_NONCHARACTERS = /[\ufffe\uffff]/g;

function escapeCell(cell: Cell): Cell {
  if (typeof cell !== 'string') return cell;
  return cell.replace(ESCAPE_SEQUENCE_START, '_x005F_').replace(XML_NONCHARACTERS, '\ufffd');
}

/** A number that is wider than its column would show as "####". */
function getContentWidth(rows: Sheet['rows'], columnIndex: number): number {
  let textWidth = 0;
  let largestNumber: FormattedNumber | undefined;
  for (const row of rows) {
    const cell = row[columnIndex] ?? '';
    if (typeof cell !== 'object') textWidth = Math.max(textWidth, String(cell).length);
    else if (!largestNumber || Math.abs(cell.v) > Math.abs(largestNumber.v)) largestNumber = cell;
  }
  return Math.max(textWidth, largestNumber ? utils.format_cell({ ...largestNumber }).length : 0);
}

function createWorksheet({ headers, rows }: Sheet): WorkSheet {
  const cells = [headers, ...rows].map((row) => row.map(escapeCell));
  // The library documents `dense`, but its type declarations omit it.
  const options = { dense: true, sheetStubs: false };
  const worksheet = utils.aoa_to_sheet(cells, options);
  worksheet['!cols'] = headers.map((header, columnIndex) => ({
    wch: Math.max(
      header.length + HEADER_PADDING,
      Math.min(getContentWidth(rows, columnIndex) + CELL_PADDING, MAX_COLUMN_WIDTH),
    ),
  }));
  worksheet['!rows'] = [{ hpt: 26 }];
  worksheet['!autofilter'] = {
    ref: utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: headers.length - 1 }),
  };
  return worksheet;
}

function writeUncompressedArchive(sheets: readonly Sheet[]): Uint8Array {
  const workbook = utils.book_new();
  workbook.Props = { Author: 'Sobra' };
  for (const sheet of sheets) utils.book_append_sheet(workbook, createWorksheet(sheet), sheet.name);
  // Numbers on iOS needs the shared string table that `bookSST` adds.
  // "buffer" is a Uint8Array on every runtime. "array" goes through a string, at ten times the memory.
  return writeXLSX(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true });
}

export async function encodeWorkbook(
  sheets: readonly Sheet[],
  reportProgress: ReportProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const entries = unzipSync(writeUncompressedArchive(sheets));
  await reportProgress(0.6);
  return compressArchive(styleHeaderRows(entries), sliceProgress(reportProgress, 0.6, 1));
}
