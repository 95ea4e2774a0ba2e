import { router } from 'expo-router';

import { ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { getSourceName } from '@/i18n/describePricing';
import { foldText } from '@/logic/foldText';
import type { UncheckablePrice } from '@/logic/marginCheck/checkPrice';
import { useLocalizer } from '@/state/appContext';

/** Opens the product, where a re-run can supply the weight. */
export function UncheckablePriceCard({ uncheckablePrice }: { uncheckablePrice: UncheckablePrice }) {
  const localizer = useLocalizer();
  const { saved, source, status } = uncheckablePrice;
  const cause = localizer.t(`catalog.unpriced.${status}`);
  return (
    <RowGroup testID="uncheckable-price">
      <ListRow
        leading={<SourceBadge source={source.snapshot} />}
        title={saved.productName}
        subtitle={`${getSourceName(source.snapshot, localizer)} · ${cause}`}
        onPress={() =>
          router.push({ pathname: '/product', params: { key: foldText(saved.productName) } })
        }
      />
    </RowGroup>
  );
}
