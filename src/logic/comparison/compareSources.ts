import { createQuote, repriceQuote, type PricedQuote, type Quote } from '../pricing/quote';
import type { SaleInputs } from '../records/calculation';
import type { FeeSource } from '../records/feeSource';

export interface ComparisonRow {
  source: FeeSource;
  /** Its suggestion is the source's own price for the target. Its breakdown is at the shared price. */
  quote: Quote;
}

export interface PricedRow extends ComparisonRow {
  quote: PricedQuote;
}

export interface Comparison {
  /** Null when no price is typed and no source can reach the target. */
  sharedPrice: number | null;
  /** Most profitable first. Rows without a breakdown come last. */
  rows: ComparisonRow[];
}

export function isPricedRow(row: ComparisonRow): row is PricedRow {
  return row.quote.status === 'priced';
}

/** Ties are ordered by id, so that a saved comparison reopens in the same order. */
export function rankRows(rows: readonly ComparisonRow[]): ComparisonRow[] {
  const pricedRows = rows
    .filter(isPricedRow)
    .sort(
      (left, right) =>
        right.quote.breakdown.profit - left.quote.breakdown.profit ||
        (String(left.source.id) < String(right.source.id) ? -1 : 1),
    );
  return [...pricedRows, ...rows.filter((row) => !isPricedRow(row))];
}

/**
 * Ranks `sources` by profit at one price: `typedPrice`, or else the lowest suggested price. At their
 * own suggested prices, the source with the highest fees would show the highest profit.
 */
export function compareSources(
  sources: readonly FeeSource[],
  inputs: SaleInputs,
  typedPrice: number | null,
): Comparison {
  const suggestedRows = sources.map((source) => ({
    source,
    quote: createQuote(source.snapshot, inputs),
  }));
  const suggestedPrices = suggestedRows
    .filter(isPricedRow)
    .map(({ quote }) => quote.breakdown.price);
  const sharedPrice =
    typedPrice ?? (suggestedPrices.length > 0 ? Math.min(...suggestedPrices) : null);
  if (sharedPrice === null) return { sharedPrice, rows: suggestedRows };

  const rows = suggestedRows.map(({ source, quote }) => ({
    source,
    quote: repriceQuote(quote, sharedPrice),
  }));
  return { sharedPrice, rows: rankRows(rows) };
}
