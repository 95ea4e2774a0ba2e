import { summarizeSource } from '@/i18n/describeFees';
import { getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { Currency } from '@/logic/money/currency';
import type { SourceSnapshot } from '@/logic/records/calculation';

import type { RowContent } from '../controls/ListRow';

import { SourceBadge } from './SourceBadge';

/** The badge, name and fee summary of `source`, for any kind of row. */
export function getSourceRowContent(
  source: SourceSnapshot,
  currency: Currency,
  localizer: Localizer,
): RowContent {
  return {
    title: getSourceName(source, localizer),
    subtitle: summarizeSource(source, currency, localizer),
    leading: <SourceBadge source={source} />,
  };
}
