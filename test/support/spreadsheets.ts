import ExcelJS from 'exceljs';

import { parseCatalog } from '@/logic/catalog/parseCatalog';
import { readSpreadsheet } from '@/logic/spreadsheet/readSpreadsheet';

export function buildFile(content, name = 'products.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

/** Writes with a different library than the ones that the app uses. */
export async function buildWorkbook(rowsBySheetName, editWorkbook = (_workbook) => undefined) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(name).addRows(rows);
  }
  editWorkbook(workbook);
  return buildFile(await workbook.xlsx.writeBuffer(), 'products.xlsx');
}

/** `source` is a file or pasted text. */
export async function readTable(source) {
  const tables = await readSpreadsheet(source);
  if (!tables.ok) throw new Error(`readSpreadsheet failed with "${tables.error}"`);
  return tables.value[0];
}

export async function readCatalog(source, { currency = 'BRL', ...answers } = {}) {
  return parseCatalog(await readTable(source), answers, currency);
}
