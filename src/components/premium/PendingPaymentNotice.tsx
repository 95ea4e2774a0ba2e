import { useLocalizer } from '@/state/appContext';
import { useHasPendingPayment } from '@/state/premium/PremiumProvider';

import { Notice } from '../feedback/Notice';

export function PendingPaymentNotice() {
  const { t } = useLocalizer();
  if (!useHasPendingPayment()) return null;
  return <Notice accent="orange" icon="time" message={t('premium.checkout.pending')} />;
}
