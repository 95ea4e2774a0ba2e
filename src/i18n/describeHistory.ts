import type { HistoryEntry } from '@/logic/history/historyEntry';
import type { Calculation } from '@/logic/records/calculation';

import { getSourceName } from './describePricing';
import type { Localizer } from './localizer';

/** Names each figure of a row, for screen readers. */
export function describeCalculation(calculation: Calculation, localizer: Localizer): string {
  const { t, formatDate, formatMargin, formatMoney } = localizer;
  const { sourceSnapshot, createdAt, currency, resultPrice, profit, netMarginPct } = calculation;
  return [
    getSourceName(sourceSnapshot, localizer),
    formatDate(createdAt),
    `${t('pricing.price')} ${formatMoney(resultPrice, currency)}`,
    `${t(profit < 0 ? 'pricing.loss' : 'pricing.profit')} ${formatMoney(Math.abs(profit), currency)}`,
    `${t('pricing.netMargin')} ${formatMargin(netMarginPct)}`,
  ].join(', ');
}

/** Returns null unless `entry` is a comparison. `detail` says whose figures the row shows. */
export function describeComparison(
  { calculations, primary }: HistoryEntry,
  localizer: Localizer,
): { title: string; detail: string } | null {
  if (primary.comparisonGroupId === null) return null;
  const sourceCount = calculations.length + (primary.overweightPlatforms?.length ?? 0);
  const isBest = calculations.every((other) => other === primary || other.profit < primary.profit);
  return {
    title: localizer.t('history.comparison.title', { sourceCount }),
    detail: localizer.t(isBest ? 'history.comparison.best' : 'history.comparison.shown', {
      name: getSourceName(primary.sourceSnapshot, localizer),
    }),
  };
}
