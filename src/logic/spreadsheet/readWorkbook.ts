import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { createFailure, createSuccess, type Result } from '../result';

import {
  hasContent,
  MAX_UNPACKED_BYTES,
  MAX_WORKSHEET_ROWS,
  type Cell,
  type SpreadsheetError,
  type SpreadsheetResult,
} from './worksheet';

const XML_ENTRY_NAME = /\.xml(\.rels)?$/;
const WORKSHEET_ENTRY_NAME = /worksheets\/[^/]+\.xml$/;
/** Captures the column letters and the row number of a cell element that has children. */
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;
/** Captures the address and the formula of a numeric cell that has no stored result. */
const UNEVALUATED_CELL =
  /<c (r="\w+")(?: s="\d+"| t="n")*><f(?: [^<>]*)?(?:\/>|>([^<]*)<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;
/** read-excel-file allocates every cell between A1 and the last filled one. */
const MAX_GRID_CELLS = 30_000_000;

/** Reads the archive's directory and inflates nothing. */
function getUnpackedSize(archive: Uint8Array): number {
  let byteCount = 0;
  unzipSync(archive, {
    filter: ({ size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

function findSizeError(worksheetXml: string): SpreadsheetError | null {
  const rowNumbers = new Set<string>();
  let maxColumnCount = 0;
  for (const [, columnLetters = '', rowNumber = ''] of worksheetXml.matchAll(FILLED_CELL_TAG)) {
    rowNumbers.add(rowNumber);
    maxColumnCount = Math.max(maxColumnCount, 26 ** columnLetters.length);
    if (rowNumbers.size > MAX_WORKSHEET_ROWS) return 'tooManyRows';
    if (maxColumnCount * Number(rowNumber) > MAX_GRID_CELLS) return 'unpackedTooLarge';
  }
  return null;
}

/** read-excel-file returns these cells as empty, which would read "#REF!" as no packaging cost. */
function convertValuelessCellsToText(worksheetXml: string): string {
  return worksheetXml
    .replaceAll(' t="e"', ' t="str"')
    .replace(UNEVALUATED_CELL, '<c $1 t="str"><v>=$2</v></c>');
}

/** read-excel-file inflates large entries in a Worker, which Hermes lacks, so none is compressed. */
function repackArchive(archive: Uint8Array): Result<Uint8Array, SpreadsheetError> {
  if (getUnpackedSize(archive) > MAX_UNPACKED_BYTES) return createFailure('unpackedTooLarge');

  const entries = unzipSync(archive, { filter: ({ name }) => XML_ENTRY_NAME.test(name) });
  for (const [name, bytes] of Object.entries(entries)) {
    if (!WORKSHEET_ENTRY_NAME.test(name)) continue;
    const xml = strFromU8(bytes);
    const sizeError = findSizeError(xml);
    if (sizeError) return createFailure(sizeError);
    const convertedXml = convertValuelessCellsToText(xml);
    if (convertedXml !== xml) entries[name] = strToU8(convertedXml);
  }
  return createSuccess(zipSync(entries, { level: 0 }));
}

function toCell(value: Row[number]): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? String(value);
  // toPrecision removes the binary noise of formulas: 0.1 + 0.2 is 0.30000000000000004.
  return typeof value === 'number' ? Number(value.toPrecision(15)) : String(value ?? '');
}

export async function readWorkbook(archive: Uint8Array): Promise<SpreadsheetResult> {
  try {
    const repackedArchive = repackArchive(archive);
    if (!repackedArchive.ok) return repackedArchive;
    const sheets = await readXlsxFile(repackedArchive.value);
    return createSuccess(
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        isCommaDelimited: false,
        rows: data.flatMap((values, index) => {
          const cells = values.map(toCell);
          return hasContent(cells) ? [{ rowNumber: index + 1, cells }] : [];
        }),
      })),
    );
  } catch {
    return createFailure('unreadable');
  }
}
