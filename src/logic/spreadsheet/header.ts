import { foldText } from '../foldText';
import { COST_CURRENCIES, CURRENCY_SYMBOLS, type Currency } from '../money/currency';
import type { WeightUnit } from '../money/parseField';

import {
  HEADER_NAMES,
  IGNORED_WORDS,
  PRODUCT_FIELDS,
  QUALIFIER_WORDS,
  WEIGHT_UNIT_WORDS,
  type ProductField,
} from './headerNames';
import { MAX_LEADING_ROWS, type Cell, type WorksheetRow } from './worksheet';

export interface Header {
  row: WorksheetRow;
  /** The indexes of the columns that match a field best. More than one is ambiguous. */
  columnsByField: Map<ProductField, number[]>;
}

const WORD = /[a-z\d$€¥]+/g;
const IMPERIAL_WEIGHT_UNIT = /\b(lbs?|oz|pounds|ounces|libras)\b/i;
const BRACKETED_TEXT = /[([][^()[\]]*[)\]]/g;

function toLookupKey(words: readonly string[]): string {
  return [...words].sort().join(' ');
}

const MATCHES_BY_KEY = new Map(
  PRODUCT_FIELDS.flatMap((field) =>
    HEADER_NAMES[field].flatMap((names, tier) =>
      names.map((name) => [toLookupKey(name.split(' ')), { field, tier }] as const),
    ),
  ),
);

function splitWords(title: string): string[] {
  const spacedTitle = title.normalize('NFKC').replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2');
  return foldText(spacedTitle).match(WORD) ?? [];
}

function toCurrency(word: string): Currency | undefined {
  const upperCaseWord = word.toUpperCase();
  return COST_CURRENCIES.find(
    (currency) => upperCaseWord === currency || upperCaseWord === CURRENCY_SYMBOLS[currency],
  );
}

export function findTitleWeightUnit(title: string): WeightUnit | null {
  const words = splitWords(title);
  const [unit, otherUnit] = (['kg', 'g'] as const).filter((candidate) =>
    words.some((word) => WEIGHT_UNIT_WORDS[candidate].includes(word)),
  );
  return unit && !otherUnit ? unit : null;
}

export function findTitleCurrency(title: string): Currency | null {
  return splitWords(title).map(toCurrency).find(Boolean) ?? null;
}

/** "Margin (R$)" is an amount, and "Packaging (g)" is a weight. */
function hasConflictingUnit(title: string, field: ProductField): boolean {
  if (field === 'marginPct') return title.includes('$') || findTitleCurrency(title) !== null;
  if (field === 'weightGrams') return IMPERIAL_WEIGHT_UNIT.test(title);
  return title.includes('%') || findTitleWeightUnit(title) !== null;
}

function matchTitle(cell: Cell) {
  const title = String(cell).normalize('NFKC');
  const words = splitWords(title.replace(BRACKETED_TEXT, ' ')).filter(
    (word) => word !== '$' && !IGNORED_WORDS.includes(word) && !toCurrency(word),
  );
  const mainWords = words.filter((word) => !QUALIFIER_WORDS.includes(word));
  const match =
    MATCHES_BY_KEY.get(toLookupKey(words)) ?? MATCHES_BY_KEY.get(toLookupKey(mainWords));
  return match && !hasConflictingUnit(title, match.field) ? match : null;
}

function matchColumns(titles: readonly Cell[]): Header['columnsByField'] {
  const columnsByField: Header['columnsByField'] = new Map();
  const bestTiers = new Map<ProductField, number>();
  titles.forEach((title, columnIndex) => {
    const match = matchTitle(title);
    if (!match) return;
    const bestTier = bestTiers.get(match.field) ?? Infinity;
    if (match.tier === bestTier) columnsByField.get(match.field)?.push(columnIndex);
    if (match.tier < bestTier) {
      bestTiers.set(match.field, match.tier);
      columnsByField.set(match.field, [columnIndex]);
    }
  });
  return columnsByField;
}

/** Returns the leading row that names the most fields, or null if no row is a header. */
export function findHeader(rows: readonly WorksheetRow[]): Header | null {
  let header: Header | null = null;
  for (const row of rows.slice(0, MAX_LEADING_ROWS)) {
    const columnsByField = matchColumns(row.cells);
    if (columnsByField.size > (header?.columnsByField.size ?? 1)) header = { row, columnsByField };
  }
  if (header) return header;

  // One match can also be a title ("Products") or a product ("Packaging; 2,00").
  const row = rows.find(({ cells }) => cells.filter((cell) => cell !== '').length > 1);
  if (!row || row.cells.some((cell) => /\d/.test(String(cell)))) return null;
  const columnsByField = matchColumns(row.cells);
  return columnsByField.size > 0 ? { row, columnsByField } : null;
}
