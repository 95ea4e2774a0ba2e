import { createFailure, type Result } from '../result';

import { findProductTables, type ProductTables } from './productTable';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import {
  MAX_FILE_BYTES,
  type SpreadsheetError,
  type SpreadsheetFile,
  type SpreadsheetResult,
} from './worksheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

async function readFile(file: SpreadsheetFile): Promise<SpreadsheetResult> {
  if (file.byteCount > MAX_FILE_BYTES) return createFailure('fileTooLarge');
  const bytes = await file.readBytes();
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readWorkbook(bytes);

  const text = decodeUtf8(bytes);
  if (text !== null) return readDelimitedText(text);
  return createFailure(/\.xlsx?$/i.test(file.name) ? 'unreadable' : 'notUtf8');
}

/** Reads a file or pasted text. The app reaches this through `loadSpreadsheetReader`. */
export async function readSpreadsheet(
  source: SpreadsheetFile | string,
): Promise<Result<ProductTables, SpreadsheetError>> {
  const worksheets =
    typeof source === 'string' ? readDelimitedText(source) : await readFile(source);
  return worksheets.ok ? findProductTables(worksheets.value) : worksheets;
}
