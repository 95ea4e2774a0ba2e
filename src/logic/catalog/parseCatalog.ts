import { MAX_PRODUCT_NAME_LENGTH } from '../limits';
import type { SaleCurrency } from '../money/currency';
import { parseName, type NameError } from '../records/parseName';
import { createFailure, createSuccess, type Result } from '../result';
import { findTitleCurrency, findTitleWeightUnit } from '../spreadsheet/header';
import { PRODUCT_FIELDS, type ProductField } from '../spreadsheet/headerNames';
import { getFieldTitle, type ProductTable } from '../spreadsheet/productTable';
import type { Cell, WorksheetRow } from '../spreadsheet/worksheet';

import {
  parseMarginCell,
  parseMoneyCell,
  parseWeightCell,
  type CellError,
  type ParsedCell,
} from './parseCell';
import { findQuestions, type Answers, type Questions } from './questions';

/** Amounts are in cents. An absent value is null. */
export interface CatalogProduct {
  rowNumber: number;
  productName: string;
  productCost: number;
  packagingCost: number | null;
  weightGrams: number | null;
  marginPct: number | null;
  /** The price that the seller charges today. */
  price: number | null;
}

export type RowProblem = { rowNumber: number } & (
  | { cause: 'totalRow' | 'extraCells' }
  | { cause: 'cell'; field: ProductField; cell: Cell; error: CellError | NameError }
);

export interface Catalog {
  /** Fields whose column the seller has to choose. No row is parsed until this is empty. */
  unmappedFields: ProductField[];
  questions: Questions;
  unansweredTopics: (keyof Answers)[];
  products: CatalogProduct[];
  problems: RowProblem[];
}

type NumericField = Exclude<ProductField, 'productName'>;
type CellParsers = Record<NumericField, (cell: Cell) => ParsedCell>;

const OPTIONAL_FIELDS = ['packagingCost', 'weightGrams', 'marginPct', 'price'] as const;
const TOPICS = ['decimalMark', 'weightUnit', 'marginScale'] as const;
const TOTAL_LABEL =
  /^((sub|grand )?total( geral| general)?|totals|totais|totales|soma|suma|sum):?$/i;
/** Empty, or a dash. The accounting format writes zero as "R$ -". */
const BLANK_TEXT = /^((\S{0,2}[$€])?\s*[-–—])?$/;

function createCellParsers(
  table: ProductTable,
  questions: Questions,
  answers: Answers,
  currency: SaleCurrency,
): CellParsers {
  const decimalMark = answers.decimalMark ?? questions.decimalMark?.inferredAnswer ?? null;
  const weightUnit = questions.weightUnit
    ? (answers.weightUnit ?? questions.weightUnit.inferredAnswer)
    : findTitleWeightUnit(getFieldTitle(table, 'weightGrams'));
  const marginScale = questions.marginScale
    ? (answers.marginScale ?? questions.marginScale.inferredAnswer)
    : 'percent';

  function createMoneyParser(field: NumericField): (cell: Cell) => ParsedCell {
    const columnCurrency = findTitleCurrency(getFieldTitle(table, field)) ?? currency;
    if (columnCurrency !== currency) return () => createFailure({ code: 'otherCurrency' });
    return (cell) => parseMoneyCell(cell, currency, decimalMark);
  }

  return {
    productCost: createMoneyParser('productCost'),
    packagingCost: createMoneyParser('packagingCost'),
    price: createMoneyParser('price'),
    weightGrams: (cell) => parseWeightCell(cell, weightUnit),
    marginPct: (cell) => parseMarginCell(cell, marginScale),
  };
}

function parseRow(
  { rowNumber, cells }: WorksheetRow,
  { mapping, titles, isCommaDelimited }: ProductTable,
  parsers: CellParsers,
): Result<CatalogProduct, RowProblem> {
  const getCell = (field: ProductField) => cells[mapping[field] ?? -1] ?? '';
  const rejectCell = (field: ProductField, error: CellError | NameError) =>
    createFailure({ rowNumber, cause: 'cell', field, cell: getCell(field), error });

  if (isCommaDelimited && titles && cells.length > titles.length) {
    return createFailure({ rowNumber, cause: 'extraCells' });
  }
  const name = parseName(String(getCell('productName')), MAX_PRODUCT_NAME_LENGTH);
  if (!name.ok) return rejectCell('productName', name.error);
  if (TOTAL_LABEL.test(name.value)) return createFailure({ rowNumber, cause: 'totalRow' });

  const cost = parsers.productCost(getCell('productCost'));
  if (!cost.ok) return rejectCell('productCost', cost.error);
  if (cost.value === 0) return rejectCell('productCost', { code: 'zero' });

  const product: CatalogProduct = {
    rowNumber,
    productName: name.value,
    productCost: cost.value,
    packagingCost: null,
    weightGrams: null,
    marginPct: null,
    price: null,
  };
  for (const field of OPTIONAL_FIELDS) {
    if (BLANK_TEXT.test(String(getCell(field)))) continue;
    const parsed = parsers[field](getCell(field));
    if (!parsed.ok) return rejectCell(field, parsed.error);
    // Inventory systems export an unknown weight or price as zero.
    const isUnknown = parsed.value === 0 && (field === 'weightGrams' || field === 'price');
    if (!isUnknown) product[field] = parsed.value;
  }
  return createSuccess(product);
}

/** Every row of a fully mapped `table` becomes either a product or a problem. */
export function parseCatalog(
  table: ProductTable,
  answers: Answers,
  currency: SaleCurrency,
): Catalog {
  const questions = findQuestions(table);
  const catalog: Catalog = {
    unmappedFields: PRODUCT_FIELDS.filter((field) => table.mapping[field] === undefined),
    questions,
    unansweredTopics: TOPICS.filter(
      (topic) => questions[topic]?.inferredAnswer === null && answers[topic] === undefined,
    ),
    products: [],
    problems: [],
  };
  if (catalog.unmappedFields.length > 0) return catalog;

  const parsers = createCellParsers(table, questions, answers, currency);
  for (const row of table.rows) {
    const parsed = parseRow(row, table, parsers);
    if (parsed.ok) catalog.products.push(parsed.value);
    else catalog.problems.push(parsed.error);
  }
  return catalog;
}
