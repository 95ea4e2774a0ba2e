import { createFailure, createSuccess, type Result } from '../result';

import { findHeader } from './header';
import { PRODUCT_FIELDS, type ProductField } from './headerNames';
import { MAX_DATA_ROWS, type Cell, type SpreadsheetError, type Worksheet } from './worksheet';

/**
 * The column index of each field. Null means that the table has no such column, and undefined that
 * the seller has to choose one.
 */
export type ColumnMapping = Record<ProductField, number | null | undefined>;

/** A worksheet whose `rows` are those below the header. */
export interface ProductTable extends Worksheet {
  /** The header's cells, or null without a header. */
  titles: string[] | null;
  columnCount: number;
  mapping: ColumnMapping;
}

/** The table with the most recognized columns is first. */
export type ProductTables = [ProductTable, ...ProductTable[]];

export const REQUIRED_FIELDS: readonly ProductField[] = ['productName', 'productCost'];

const EMPTY_MAPPING: ColumnMapping = {
  productName: undefined,
  productCost: undefined,
  packagingCost: null,
  weightGrams: null,
  marginPct: null,
  price: null,
};

const AMOUNT_TEXT = /^(\S{0,2}[$€])?[\d\s.,]+$/;

/** Returns the non-empty cells of a column. */
export function listColumnCells(
  { rows }: Worksheet,
  columnIndex: ColumnMapping[ProductField],
): Cell[] {
  if (typeof columnIndex !== 'number') return [];
  return rows.map(({ cells }) => cells[columnIndex] ?? '').filter((cell) => cell !== '');
}

export function getFieldTitle({ titles, mapping }: ProductTable, field: ProductField): string {
  const columnIndex = mapping[field];
  return typeof columnIndex === 'number' ? (titles?.[columnIndex] ?? '') : '';
}

function isAmountColumn(worksheet: Worksheet, columnIndex: number): boolean {
  const cells = listColumnCells(worksheet, columnIndex);
  return cells.filter((cell) => AMOUNT_TEXT.test(String(cell))).length > cells.length / 2;
}

function toProductTable(worksheet: Worksheet): ProductTable {
  const columnCount = worksheet.rows.reduce((max, row) => Math.max(max, row.cells.length), 0);
  const mapping = { ...EMPTY_MAPPING };
  const header = findHeader(worksheet.rows);

  if (!header) {
    // With commas, "Mug 18,50" would also look like a name and a cost.
    const isNameAndCost =
      columnCount === 2 &&
      !worksheet.isCommaDelimited &&
      !isAmountColumn(worksheet, 0) &&
      isAmountColumn(worksheet, 1);
    const guessedColumns = isNameAndCost && { productName: 0, productCost: 1 };
    return { ...worksheet, titles: null, columnCount, mapping: { ...mapping, ...guessedColumns } };
  }

  for (const [field, columnIndexes] of header.columnsByField) {
    mapping[field] = columnIndexes.length === 1 ? columnIndexes[0] : undefined;
  }
  const rows = worksheet.rows.filter((row) => row.rowNumber > header.row.rowNumber);
  return { ...worksheet, rows, titles: header.row.cells.map(String), columnCount, mapping };
}

function countRecognizedColumns({ titles, mapping }: ProductTable): number {
  return titles ? Object.values(mapping).filter((column) => typeof column === 'number').length : 0;
}

export function findProductTables(
  worksheets: readonly Worksheet[],
): Result<ProductTables, SpreadsheetError> {
  const tables = worksheets.map(toProductTable).filter((table) => table.rows.length > 0);
  if (tables.some((table) => table.rows.length > MAX_DATA_ROWS))
    return createFailure('tooManyRows');

  const maxCount = Math.max(...tables.map(countRecognizedColumns));
  const bestTable = tables.find((table) => countRecognizedColumns(table) === maxCount);
  if (!bestTable) return createFailure('empty');
  return createSuccess([bestTable, ...tables.filter((table) => table !== bestTable)]);
}

/** A column serves one field, so the field that had `columnIndex` loses it. */
export function assignColumn(
  table: ProductTable,
  field: ProductField,
  columnIndex: number | null,
): ProductTable {
  const mapping = { ...table.mapping };
  for (const otherField of PRODUCT_FIELDS) {
    if (mapping[otherField] === columnIndex) mapping[otherField] = EMPTY_MAPPING[otherField];
  }
  return { ...table, mapping: { ...mapping, [field]: columnIndex } };
}
