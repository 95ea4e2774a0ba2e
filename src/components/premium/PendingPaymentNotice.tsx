import { useLocalizer } from '@/state/appContext';

import { Notice } from '../feedback/Notice';

export function PendingPaymentNotice() {
  const { t } = useLocalizer();
  return <Notice accent="orange" icon="time" message={t('premium.checkout.pending')} />;
}
