import { createQuote } from '../pricing/quote';
import { createCalculation } from '../pricing/savedCalculation';
import type { Calculation, OverweightPlatform } from '../records/calculation';

import { isPricedRow, rankRows, type ComparisonRow } from './compareSources';

interface NewComparison {
  productName: string;
  createdAt: number;
  createId: () => string;
}

function listOverweightPlatforms(rows: readonly ComparisonRow[]): OverweightPlatform[] {
  return rows.flatMap(({ source: { snapshot }, quote }) =>
    quote.status === 'overweight' && snapshot.type === 'platform'
      ? [{ name: snapshot.name, badgeColor: snapshot.badgeColor, maxGrams: quote.maxGrams }]
      : [],
  );
}

/** Returns one calculation per priced row, all in one comparison group. */
export function createComparisonCalculations(
  rows: readonly ComparisonRow[],
  { productName, createdAt, createId }: NewComparison,
): Calculation[] {
  const comparisonGroupId = createId();
  const overweightPlatforms = listOverweightPlatforms(rows);
  return rows.filter(isPricedRow).map((row) => ({
    ...createCalculation({ ...row, id: createId(), createdAt, productName }),
    comparisonGroupId,
    overweightPlatforms: overweightPlatforms.length > 0 ? overweightPlatforms : null,
  }));
}

/** Rebuilds the priced rows from the snapshots in `calculations`, never from the current fees. */
export function restoreComparisonRows(calculations: readonly Calculation[]): ComparisonRow[] {
  return rankRows(
    calculations.map((calculation) => ({
      source: { id: calculation.sourceId, snapshot: calculation.sourceSnapshot },
      quote: createQuote(calculation.sourceSnapshot, calculation, calculation.resultPrice),
    })),
  );
}
