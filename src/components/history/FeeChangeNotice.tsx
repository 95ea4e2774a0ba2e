import { createQuote } from '@/logic/pricing/quote';
import type { Calculation } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';
import { useFeeSources } from '@/state/useFeeSources';

import { Notice } from '../feedback/Notice';

/** Says what the saved price leaves with today's fees, if that differs from the saved profit. */
export function FeeChangeNotice({ calculation }: { calculation: Calculation }) {
  const { t, formatMargin, formatMoney } = useLocalizer();
  const source = useFeeSources().find(({ id }) => id === calculation.sourceId);
  const quote = source && createQuote(source.snapshot, calculation, calculation.resultPrice);
  if (quote?.status !== 'priced' || quote.breakdown.profit === calculation.profit) return null;

  const { profit, netMarginPct } = quote.breakdown;
  return (
    <Notice
      testID="fee-change"
      accent={profit < calculation.profit ? 'orange' : 'blue'}
      message={t('product.feesChanged', {
        profit: formatMoney(profit, calculation.currency),
        margin: formatMargin(netMarginPct),
      })}
    />
  );
}
