import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/feedback/haptics';
import type { Plan } from '@/logic/premium/plans';
import type { BillingOutcome } from '@/state/premium/premiumController';
import { usePremiumController } from '@/state/premium/PremiumProvider';

export type CheckoutStatus = BillingOutcome | 'idle' | 'purchasing' | 'restoring';

interface Checkout {
  status: CheckoutStatus;
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
}

/** Runs one store request at a time. */
export function useCheckout(): Checkout {
  const controller = usePremiumController();
  const [status, setStatus] = useState<CheckoutStatus>('idle');
  // State alone would let through a second tap that arrives before the next render.
  const isBusyRef = useRef(false);

  async function runRequest(busyStatus: CheckoutStatus, request: () => Promise<BillingOutcome>) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setStatus(busyStatus);
    const outcome = await request();
    isBusyRef.current = false;
    setStatus(outcome);
    if (outcome === 'unlocked') playSuccessHaptic();
  }

  return {
    status,
    startPurchase: (plan) => void runRequest('purchasing', () => controller.purchasePlan(plan)),
    startRestore: () => void runRequest('restoring', controller.restorePurchases),
  };
}
