import { describeSourceFees } from '@/i18n/describeFees';
import type { Currency } from '@/logic/money/currency';
import type { SourceSnapshot } from '@/logic/records/calculation';
import { useLocalizer } from '@/state/appContext';

import { ValueRow } from '../layout/ValueRow';

/** Every fee of `source`, read-only. It belongs in a Card. */
export function SourceFeeList({
  source,
  currency,
}: {
  source: SourceSnapshot;
  currency: Currency;
}) {
  const localizer = useLocalizer();
  return describeSourceFees(source, currency, localizer).map((fee, index) => (
    <ValueRow key={index} {...fee} tone={source.type === 'platform' ? 'orange' : 'primary'} />
  ));
}
