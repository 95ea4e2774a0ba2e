import { parse } from 'papaparse';

import { createFailure, createSuccess } from '../result';

import { findHeader } from './header';
import {
  hasContent,
  MAX_FILE_BYTES,
  MAX_LEADING_ROWS,
  MAX_WORKSHEET_ROWS,
  type SpreadsheetResult,
  type WorksheetRow,
} from './worksheet';

/** In order of preference. The comma is last because it also occurs in names and decimals. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/**
 * Papa Parse ignores an opening quote after a space, and lets an unbalanced one, as in
 * `"Premium" mug`, consume the following rows. This rewrites both as regular quoted fields.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const boundary = `${delimiter}\n`;
  const balancedField = `("[^"]*(?:""[^"]*)*") *(?=[${boundary}]|$)`;
  const unbalancedField = `("[^${boundary}]*)`;
  return text.replace(
    new RegExp(`(^|[${boundary}]) *(?:${balancedField}|${unbalancedField})`, 'g'),
    (_match, start: string, balanced: string | undefined, unbalanced: string) =>
      start + (balanced ?? `"${unbalanced.replaceAll('"', '""')}"`),
  );
}

/** Returns the first `maxRowCount` non-empty rows. */
function parseRows(text: string, delimiter: string, maxRowCount: number): WorksheetRow[] {
  const rows: WorksheetRow[] = [];
  let rowNumber = 0;
  parse<string[]>(normalizeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data }, parser) => {
      const cells = data.map((value) => value.trim());
      rowNumber += 1;
      if (hasContent(cells)) rows.push({ rowNumber, cells });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** Prefers the delimiter that yields a header, then the one that splits the most rows. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseRows(text.slice(0, SAMPLE_LENGTH), delimiter, MAX_LEADING_ROWS);
    const splitRows = rows.filter((row) => row.cells.length > 1);
    const fieldCount = findHeader(splitRows)?.columnsByField.size ?? 0;
    return { delimiter, fieldCount, rowCount: splitRows.length };
  });
  return candidates.reduce((best, candidate) => {
    const advantage = candidate.fieldCount - best.fieldCount || candidate.rowCount - best.rowCount;
    return advantage > 0 ? candidate : best;
  }).delimiter;
}

/** Reads the content of a CSV file, or rows pasted from a spreadsheet. */
export function readDelimitedText(rawText: string): SpreadsheetResult {
  if (rawText.length > MAX_FILE_BYTES) return createFailure('fileTooLarge');
  // UTF-16 without accents is valid UTF-8 in which every other character is NUL.
  if (rawText.slice(0, 2).includes('\0')) return createFailure('notUtf8');
  const text = rawText.replaceAll('\ufeff', '').replace(/\r\n?/g, '\n');
  if (!/[^\s;|,]/.test(text)) return createFailure('empty');

  const delimiter = detectDelimiter(text);
  const rows = parseRows(text, delimiter, MAX_WORKSHEET_ROWS + 1);
  if (rows.length > MAX_WORKSHEET_ROWS) return createFailure('tooManyRows');
  return createSuccess([{ name: '', rows, isCommaDelimited: delimiter === ',' }]);
}
