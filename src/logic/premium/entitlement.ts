import { millisecondsInDay } from 'date-fns/constants';

/** What the store reported at `verifiedAt`. A null `expiresAt` is a lifetime purchase. */
export type Entitlement =
  | { tier: 'free'; verifiedAt: number }
  | { tier: 'premium'; productId: string; expiresAt: number | null; verifiedAt: number };

const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

/** Returns the last millisecond in which `entitlement` grants Premium without a new store check. */
export function getAccessEndTime(entitlement: Entitlement): number {
  if (entitlement.tier === 'free') return -Infinity;
  return entitlement.expiresAt === null ? Infinity : entitlement.expiresAt + OFFLINE_GRACE_MS;
}

export function hasPremiumAccess(entitlement: Entitlement, now: number): boolean {
  return now <= getAccessEndTime(entitlement);
}
