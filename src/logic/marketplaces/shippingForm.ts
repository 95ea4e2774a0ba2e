import { insertAt, removeAt } from '../arrays';

import type { ShippingForm } from './feeForm';

/** Inserts a price column after `columnIndex`, with a copy of that column's fees. */
export function insertPriceColumn(table: ShippingForm, columnIndex: number): ShippingForm {
  return {
    ...table,
    priceFrom: insertAt(table.priceFrom, columnIndex + 1, ''),
    rows: table.rows.map((row) => ({
      ...row,
      fees: insertAt(row.fees, columnIndex + 1, row.fees[columnIndex] ?? ''),
    })),
  };
}

export function removePriceColumn(table: ShippingForm, columnIndex: number): ShippingForm {
  return {
    ...table,
    priceFrom: removeAt(table.priceFrom, columnIndex),
    rows: table.rows.map((row) => ({ ...row, fees: removeAt(row.fees, columnIndex) })),
  };
}

export function appendWeightRow(table: ShippingForm): ShippingForm {
  return { ...table, rows: [...table.rows, { maxGrams: '', fees: table.priceFrom.map(() => '') }] };
}
