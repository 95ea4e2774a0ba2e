import { Notice } from '@/components/feedback/Notice';
import { describeVerdict } from '@/i18n/describeVerdict';
import type { Verdict } from '@/logic/comparison/verdict';
import type { Currency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';

interface VerdictNoticeProps {
  verdict: Verdict;
  sharedPrice: number | null;
  currency: Currency;
}

export function VerdictNotice({ verdict, sharedPrice, currency }: VerdictNoticeProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (verdict.kind === 'weightRequired') {
    return <Notice testID="verdict" accent="blue" message={t('compare.verdict.weightRequired')} />;
  }
  if (sharedPrice === null) {
    return <Notice testID="verdict" accent="red" message={t('compare.verdict.noPrice')} />;
  }

  const text = describeVerdict(verdict, sharedPrice, currency, localizer);
  if (!text) return null;
  if (verdict.kind === 'allLose') return <Notice testID="verdict" accent="red" {...text} />;
  return <Notice testID="verdict" accent="green" icon="trophy" {...text} />;
}
