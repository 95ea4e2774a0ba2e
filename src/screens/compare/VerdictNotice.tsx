import { Notice } from '@/components/feedback/Notice';
import { getSourceName } from '@/i18n/describePricing';
import type { Comparison, ComparisonRow } from '@/logic/comparison/compareSources';
import type { Verdict } from '@/logic/comparison/verdict';
import type { Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

interface VerdictNoticeProps {
  comparison: Comparison;
  verdict: Verdict;
  currency: Currency;
}

export function VerdictNotice({
  comparison: { sharedPrice },
  verdict,
  currency,
}: VerdictNoticeProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const getName = (row: ComparisonRow) => getSourceName(row.source.snapshot, localizer);
  const toMoney = (cents: number) => localizer.formatMoney(cents, currency);

  if (verdict.kind === 'weightRequired')
    return <Notice testID="verdict" accent="blue" message={t('compare.verdict.weightRequired')} />;
  if (sharedPrice === null)
    return <Notice testID="verdict" accent="red" message={t('compare.verdict.noPrice')} />;

  const price = toMoney(sharedPrice);
  switch (verdict.kind) {
    case 'undecided':
      return null;
    case 'allLose': {
      const loss = toMoney(-verdict.best.quote.breakdown.profit);
      return (
        <Notice
          testID="verdict"
          accent="red"
          title={t('compare.verdict.allLoseTitle')}
          message={t('compare.verdict.allLose', { price, loss, name: getName(verdict.best) })}
        />
      );
    }
    case 'tie': {
      const names = verdict.bestRows.map(getName).join(', ');
      return (
        <Notice
          testID="verdict"
          accent="green"
          icon="trophy"
          title={t('compare.verdict.tieTitle', { names })}
          message={t('compare.verdict.tie', { price, profit: toMoney(verdict.profit) })}
        />
      );
    }
    case 'winner':
      return (
        <Notice
          testID="verdict"
          accent="green"
          icon="trophy"
          title={t('compare.verdict.winnerTitle', { name: getName(verdict.best) })}
          message={t('compare.verdict.winner', {
            price,
            lead: toMoney(verdict.lead),
            name: getName(verdict.runnerUp),
          })}
        />
      );
  }
}
