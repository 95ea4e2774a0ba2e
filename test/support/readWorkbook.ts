import ExcelJS from 'exceljs';

/** Reads with a different library than the one that the app writes with. */
export function readWorkbook(bytes) {
  return new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
}

export function listHeaders(worksheet) {
  return worksheet.getRow(1).values.slice(1);
}

/** Returns each data row as an object keyed by header. An empty cell is null. */
export function listRecords(worksheet) {
  const headers = listHeaders(worksheet);
  return (worksheet.getRows(2, worksheet.rowCount - 1) ?? []).map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row.getCell(index + 1).value])),
  );
}
