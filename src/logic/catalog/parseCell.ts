// Adapts cells to the field parsers. Unlike a typed value, a cell can be the result of a formula,
// so excess decimals are rounded and not rejected.
import { hasCents, type Currency } from '../money/currency';
import { formatDecimal, type DecimalMark } from '../money/formatNumber';
import { parseMoney, parsePct, parseWeight, type WeightUnit } from '../money/parseField';
import { parseScaledInteger, type NumberError } from '../money/parseNumber';
import { createFailure, type Result } from '../result';
import type { Cell } from '../spreadsheet/worksheet';

/** How a margin without a percent sign is read. "mixed" reads only values below 1 as fractions. */
export type MarginScale = 'fraction' | 'percent' | 'mixed';

/** "unanswered": the value depends on a question that has no answer yet. */
export type CellError = NumberError | { code: 'unanswered' };
export type ParsedCell = Result<number, CellError>;

const NUMBER_TEXT = /([.,]?\d(?:[\d.,'’\s]*\d)?)(?:e([+-]\d+))?/i;
/** One mark before three digits, as in "1.234": a thousands mark or a decimal mark. */
const SINGLE_GROUP_TEXT = /^(?:S\/\.)?[^\d.,]*[1-9]\d{0,2}([.,])\d{3}[^\d.,]*$/i;
const MAX_CELL_DECIMALS = 20;
const UNANSWERED = createFailure({ code: 'unanswered' });

export function findAmbiguousMark(cell: Cell): DecimalMark | null {
  const mark = typeof cell === 'string' ? SINGLE_GROUP_TEXT.exec(cell)?.[1] : undefined;
  return mark === ',' || mark === '.' ? mark : null;
}

/** Returns the number in `cell` without its unit. A single mark is read as the decimal mark. */
export function getCellNumber(cell: Cell): number | null {
  if (typeof cell === 'number') return cell;
  const [, digits = '', exponent = '0'] = NUMBER_TEXT.exec(cell) ?? [];
  const parsed = parseScaledInteger(digits, {
    decimalMark: '.',
    decimalCount: MAX_CELL_DECIMALS,
    max: Infinity,
    isZeroAllowed: true,
  });
  if (!parsed.ok) return null;
  return Number((parsed.value / 10 ** (MAX_CELL_DECIMALS - Number(exponent))).toPrecision(15));
}

/** Rewrites the number in `cell`, times `factor`, with a decimal point. Its unit and sign stay. */
function roundCell(cell: Cell, decimalCount: number, factor = 1): string {
  const value = getCellNumber(cell);
  if (value === null) return String(cell);
  const numberText = formatDecimal(value * factor, decimalCount, '.');
  return typeof cell === 'number' ? numberText : cell.replace(NUMBER_TEXT, numberText);
}

export function hasUnit(cell: Cell): boolean {
  return typeof cell === 'string' && /[^\s.,]/.test(cell.replace(NUMBER_TEXT, ''));
}

export function parseMoneyCell(
  cell: Cell,
  currency: Currency,
  decimalMark: DecimalMark | null,
): ParsedCell {
  if (typeof cell === 'string') {
    if (decimalMark === null && findAmbiguousMark(cell)) return UNANSWERED;
    const parsed = parseMoney(cell, currency, decimalMark ?? '.');
    if (parsed.ok) return parsed;
  }
  return parseMoney(roundCell(cell, hasCents(currency) ? 2 : 0), currency, '.');
}

export function parseWeightCell(cell: Cell, columnUnit: WeightUnit | null): ParsedCell {
  const bounds = { isZeroAllowed: true };
  // "1.200" is 1,200 g whether it means grams with a thousands mark or kilograms with decimals.
  if (findAmbiguousMark(cell)) return parseWeight(String(cell).replace('.', ','), 'g', '.', bounds);
  if (columnUnit === null && !hasUnit(cell) && getCellNumber(cell)) return UNANSWERED;

  const isKilograms = hasUnit(cell) ? /kg/i.test(String(cell)) : columnUnit === 'kg';
  return parseWeight(roundCell(cell, isKilograms ? 3 : 0), isKilograms ? 'kg' : 'g', '.', bounds);
}

function getMarginFactor(value: number, scale: MarginScale): number {
  return scale === 'fraction' || (scale === 'mixed' && value < 1) ? 100 : 1;
}

export function parseMarginCell(cell: Cell, scale: MarginScale | null): ParsedCell {
  const value = getCellNumber(cell);
  if (!value || hasUnit(cell)) return parsePct(roundCell(cell, 2), '.');
  if (scale === null && value < 1) return UNANSWERED;
  return parsePct(roundCell(cell, 2, getMarginFactor(value, scale ?? 'percent')), '.');
}
