import { router, useIsFocused } from 'expo-router';

import { ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Icon } from '@/components/text/Icon';
import { describeCheckDetail, describeProductCounts } from '@/i18n/describeMarginCheck';
import { useLocalizer } from '@/state/appContext';
import { useMarginCheck } from '@/state/marginCheck/useMarginCheck';

/** Renders nothing until the check has a finding. It does not check behind another screen. */
export function MarginCheckCard() {
  const localizer = useLocalizer();
  const { data: check } = useMarginCheck({ isEnabled: useIsFocused() });
  if (!check || check.findings.length === 0) return null;

  const { productCounts } = check;
  return (
    <RowGroup testID="margin-check-card">
      <ListRow
        leading={
          <Icon name="trending-down" tone={productCounts.losingMoney > 0 ? 'red' : 'orange'} />
        }
        title={describeProductCounts(productCounts, localizer)}
        subtitle={describeCheckDetail(productCounts, localizer)}
        onPress={() => router.push('/margin-check')}
      />
    </RowGroup>
  );
}
