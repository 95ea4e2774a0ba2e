import { useLocalizer, useServices } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

import { ListRow } from '../controls/ListRow';

export function ManageSubscriptionRow() {
  const { t } = useLocalizer();
  const { billing } = useServices();

  function openSettings() {
    billing
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('common.linkFailed'), isError: true }));
  }

  return <ListRow icon="card-outline" title={t('premium.manage')} onPress={openSettings} />;
}
