import type { Result } from '../result';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_DATA_ROWS = 5000;
/** The header is one of this many non-empty rows at the top of a worksheet. */
export const MAX_LEADING_ROWS = 30;
export const MAX_WORKSHEET_ROWS = MAX_LEADING_ROWS + MAX_DATA_ROWS;

export interface SpreadsheetFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Trimmed text, or the value of a workbook's numeric cell. An empty cell is "". */
export type Cell = string | number;

export interface WorksheetRow {
  /** One-based, as a spreadsheet program displays it. */
  rowNumber: number;
  cells: Cell[];
}

export interface Worksheet {
  name: string;
  /** Non-empty rows only. */
  rows: WorksheetRow[];
  /** An unquoted decimal comma in such a worksheet shifts the cells after it. */
  isCommaDelimited: boolean;
}

export type SpreadsheetError =
  'fileTooLarge' | 'unpackedTooLarge' | 'tooManyRows' | 'notUtf8' | 'unreadable' | 'empty';

export type SpreadsheetResult = Result<Worksheet[], SpreadsheetError>;

export function hasContent(cells: readonly Cell[]): boolean {
  return cells.some((cell) => cell !== '');
}

/** Index 0 gives "A", and index 26 gives "AA". */
export function getColumnLetters(columnIndex: number): string {
  const lastLetter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26
    ? lastLetter
    : getColumnLetters(Math.floor(columnIndex / 26) - 1) + lastLetter;
}
