import { millisecondsInDay } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getAccessEndTime, hasPremiumAccess } from '@/logic/premium/entitlement';
import { findPlan, type Plan } from '@/logic/premium/plans';

import { useStoredValue } from '../useStoredValue';

import { ENTITLEMENT_VALUE } from './premiumController';

/** Calls `listener` just after `endTime`, and on foreground, as timers stop in the background. */
function subscribeToExpiry(endTime: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkExpiry() {
    clearTimeout(timer);
    const remainingMs = endTime + 1 - Date.now();
    // A delay of more than 24 days overflows setTimeout.
    if (remainingMs > 0) timer = setTimeout(checkExpiry, Math.min(remainingMs, millisecondsInDay));
    else listener();
  }

  checkExpiry();
  const appStateSubscription = AppState.addEventListener('change', checkExpiry);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

export function useIsPremium(): boolean {
  const entitlement = useStoredValue(ENTITLEMENT_VALUE);
  return useSyncExternalStore(
    (listener) => subscribeToExpiry(getAccessEndTime(entitlement), listener),
    () => hasPremiumAccess(entitlement, Date.now()),
  );
}

/** Undefined for a free seller. */
export function useActivePlan(): Plan | undefined {
  const entitlement = useStoredValue(ENTITLEMENT_VALUE);
  const isPremium = useIsPremium();
  return isPremium && entitlement.tier === 'premium' ? findPlan(entitlement.productId) : undefined;
}
