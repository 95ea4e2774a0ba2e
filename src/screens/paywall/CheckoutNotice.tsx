import { Notice } from '@/components/feedback/Notice';
import { PendingPaymentNotice } from '@/components/premium/PendingPaymentNotice';
import { useLocalizer, useServices } from '@/state/appContext';
import { useHasPendingPayment } from '@/state/premium/PremiumProvider';

import type { CheckoutStatus } from './useCheckout';

export function CheckoutNotice({ status }: { status: CheckoutStatus }) {
  const { t } = useLocalizer();
  const { storeName } = useServices().billing;
  const hasPendingPayment = useHasPendingPayment();

  switch (status) {
    case 'purchaseFailed':
    case 'restoreFailed':
    case 'unsaved':
      return <Notice accent="red" message={t(`premium.checkout.${status}`, { storeName })} />;
    case 'purchaseCancelled':
    case 'restoring':
    case 'nothingToRestore':
      return <Notice accent="blue" message={t(`premium.checkout.${status}`, { storeName })} />;
    // StoreKit does not list a purchase that awaits approval, so only `status` records it.
    case 'pending':
      return <PendingPaymentNotice />;
    default:
      return hasPendingPayment && <PendingPaymentNotice />;
  }
}
