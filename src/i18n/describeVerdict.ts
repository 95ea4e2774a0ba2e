import type { ComparisonRow } from '@/logic/comparison/compareSources';
import type { Verdict } from '@/logic/comparison/verdict';
import type { Currency } from '@/logic/money/currency';

import { getSourceName } from './describePricing';
import type { Localizer } from './localizer';

/** Returns null for a `verdict` that ranks nothing. */
export function describeVerdict(
  verdict: Verdict,
  sharedPrice: number,
  currency: Currency,
  localizer: Localizer,
): { title: string; message: string } | null {
  const { t } = localizer;
  const getName = (row: ComparisonRow) => getSourceName(row.source.snapshot, localizer);
  const toMoney = (cents: number) => localizer.formatMoney(cents, currency);
  const price = toMoney(sharedPrice);

  switch (verdict.kind) {
    case 'undecided':
    case 'weightRequired':
      return null;
    case 'allLose':
      return {
        title: t('compare.verdict.allLoseTitle'),
        message: t('compare.verdict.allLose', {
          price,
          loss: toMoney(-verdict.best.quote.breakdown.profit),
          name: getName(verdict.best),
        }),
      };
    case 'tie':
      return {
        title: t('compare.verdict.tieTitle', { names: verdict.bestRows.map(getName).join(', ') }),
        message: t('compare.verdict.tie', { price, profit: toMoney(verdict.profit) }),
      };
    case 'winner':
      return {
        title: t('compare.verdict.winnerTitle', { name: getName(verdict.best) }),
        message: t('compare.verdict.winner', {
          price,
          lead: toMoney(verdict.lead),
          name: getName(verdict.runnerUp),
        }),
      };
  }
}
