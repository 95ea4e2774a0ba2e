import { isPricedRow, type ComparisonRow, type PricedRow } from './compareSources';

export type Verdict =
  | { kind: 'undecided' }
  | { kind: 'weightRequired' }
  | { kind: 'allLose'; best: PricedRow }
  | { kind: 'tie'; bestRows: PricedRow[]; profit: number }
  | { kind: 'winner'; best: PricedRow; runnerUp: PricedRow; lead: number };

/** `rankedRows` are most profitable first. Fewer than two priced rows decide nothing. */
export function getVerdict(rankedRows: readonly ComparisonRow[]): Verdict {
  // A platform that has no price yet could be the best one.
  if (rankedRows.some(({ quote }) => quote.status === 'weightRequired')) {
    return { kind: 'weightRequired' };
  }
  const pricedRows = rankedRows.filter(isPricedRow);
  const [best, runnerUp] = pricedRows;
  if (!best || !runnerUp) return { kind: 'undecided' };

  const { profit } = best.quote.breakdown;
  if (profit < 0) return { kind: 'allLose', best };
  const lead = profit - runnerUp.quote.breakdown.profit;
  if (lead > 0) return { kind: 'winner', best, runnerUp, lead };
  return {
    kind: 'tie',
    profit,
    bestRows: pricedRows.filter(({ quote }) => quote.breakdown.profit === profit),
  };
}

export function isBestRow(verdict: Verdict, row: ComparisonRow): boolean {
  if (verdict.kind === 'tie') return verdict.bestRows.some((bestRow) => bestRow === row);
  return verdict.kind === 'winner' && verdict.best === row;
}
