import type { RowContent } from '@/components/controls/ListRow';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { getSourceName } from '@/i18n/describePricing';
import type { Localizer } from '@/i18n/localizer';
import type { Calculation } from '@/logic/records/calculation';
import type { RecordScopeKind } from '@/logic/reportScope';

/** Describes the scope of `kind` that contains `subject`. */
export function getSubjectRowContent(
  kind: RecordScopeKind,
  subject: Calculation,
  localizer: Localizer,
): RowContent {
  const { productName: title, sourceSnapshot, resultPrice, currency, createdAt } = subject;
  const priceAndDate = `${localizer.formatMoney(resultPrice, currency)} · ${localizer.formatDate(createdAt)}`;
  switch (kind) {
    case 'product':
      return { title };
    case 'comparison':
      return { title, subtitle: priceAndDate };
    case 'calculation':
      return {
        title,
        leading: <SourceBadge source={sourceSnapshot} />,
        subtitle: `${getSourceName(sourceSnapshot, localizer)} · ${priceAndDate}`,
      };
  }
}
