import { addMonths } from 'date-fns/addMonths';
import { create } from 'zustand';

import { findPlan, PRODUCT_IDS, type Plan, type StoreProduct } from '@/logic/premium/plans';
import type { Billing, Receipt } from '@/services/billing';

export const STORE_CONNECTIONS = ['online', 'stalled', 'offline'] as const;
export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

interface StoreAccount {
  /** "stalled" holds every reply until the connection changes. */
  connection: (typeof STORE_CONNECTIONS)[number];
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  ownedPlan: Plan | null;
  pendingPlan: Plan | null;
  /** Bought on another device: only a restore reveals it. */
  restorablePlan: Plan | null;
}

const STORAGE_KEY = 'sobra-dev-store-account';

const NEW_ACCOUNT: StoreAccount = {
  connection: 'online',
  purchaseOutcome: 'purchased',
  ownedPlan: null,
  pendingPlan: null,
  restorablePlan: null,
};

const PRODUCTS: StoreProduct[] = [
  { plan: 'yearly', displayPrice: 'R$\u00a099,90', priceMicros: 99_900_000 },
  { plan: 'monthly', displayPrice: 'R$\u00a014,90', priceMicros: 14_900_000 },
  { plan: 'lifetime', displayPrice: 'R$\u00a0249,90', priceMicros: 249_900_000 },
];

export const useStoreAccount = create<StoreAccount>(() => ({
  ...NEW_ACCOUNT,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
}));

export function updateStoreAccount(changes: Partial<StoreAccount>): void {
  useStoreAccount.setState(changes);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(useStoreAccount.getState()));
}

function waitForAccountChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useStoreAccount.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function connectToStore(): Promise<StoreAccount> {
  while (useStoreAccount.getState().connection === 'stalled') await waitForAccountChange();
  const account = useStoreAccount.getState();
  if (account.connection === 'offline' || !navigator.onLine) throw new Error('store unreachable');
  return account;
}

function createReceipt(): Receipt {
  const { ownedPlan, pendingPlan } = useStoreAccount.getState();
  const verifiedAt = Date.now();
  const expiryTimes = {
    monthly: addMonths(verifiedAt, 1).getTime(),
    yearly: addMonths(verifiedAt, 12).getTime(),
    lifetime: null,
  };
  return {
    entitlement: ownedPlan
      ? {
          tier: 'premium',
          productId: PRODUCT_IDS[ownedPlan],
          expiresAt: expiryTimes[ownedPlan],
          verifiedAt,
        }
      : { tier: 'free', verifiedAt },
    hasPendingPayment: pendingPlan !== null,
    acknowledgePurchases: async () => undefined,
  };
}

export const standInBilling: Billing = {
  storeName: 'Google Play',
  async getProducts() {
    await connectToStore();
    return PRODUCTS;
  },
  async purchase(productId) {
    const { purchaseOutcome: status } = await connectToStore();
    const plan = findPlan(productId);
    if (!plan || status === 'failed') throw new Error(`purchase of ${productId} failed`);
    if (status === 'cancelled') return { status };
    if (status === 'pending') {
      updateStoreAccount({ pendingPlan: plan });
      return { status };
    }
    updateStoreAccount({ ownedPlan: plan, pendingPlan: null });
    return { status, receipt: createReceipt() };
  },
  async restore() {
    const { restorablePlan } = await connectToStore();
    if (restorablePlan) updateStoreAccount({ ownedPlan: restorablePlan, restorablePlan: null });
    return createReceipt();
  },
  async currentEntitlement() {
    await connectToStore();
    return createReceipt();
  },
  async openSubscriptionSettings() {
    await connectToStore();
    if (confirm('Stand-in store: end Premium now?')) updateStoreAccount({ ownedPlan: null });
  },
  subscribe: (listener) => useStoreAccount.subscribe(() => listener()),
};
