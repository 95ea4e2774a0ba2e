import { createStore } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { saveStoredValue, type StoredValue } from '@/db/storedValueRepository';
import { hasPremiumAccess, type Entitlement } from '@/logic/premium/entitlement';
import { PRODUCT_IDS, type Plan } from '@/logic/premium/plans';
import type { Billing, Receipt } from '@/services/billing';
import { reportError, type CrashReporter } from '@/services/crashReporter';

export const ENTITLEMENT_VALUE: StoredValue<Entitlement> = {
  key: 'entitlement',
  defaultValue: { tier: 'free', verifiedAt: 0 },
};

export type BillingOutcome =
  | 'unlocked'
  | 'pending'
  | 'unsaved'
  | 'purchaseCancelled'
  | 'purchaseFailed'
  | 'restoreCancelled'
  | 'restoreFailed'
  | 'nothingToRestore';

interface PremiumDependencies {
  billing: Billing;
  database: Database;
  crashReporter: CrashReporter;
}

/** Keeps the cached entitlement in step with the store. None of its methods rejects. */
export function createPremiumController({ billing, database, crashReporter }: PremiumDependencies) {
  const paymentStore = createStore(() => ({ hasPendingPayment: false }));
  let latestRevision = 0;

  /** Returns whether the entitlement was saved. An unsaved purchase stays unacknowledged. */
  async function saveReceipt(receipt: Receipt): Promise<boolean> {
    latestRevision += 1;
    paymentStore.setState({ hasPendingPayment: receipt.hasPendingPayment });
    try {
      await saveStoredValue(database, ENTITLEMENT_VALUE, receipt.entitlement);
    } catch (error) {
      reportError(crashReporter, 'databaseWrite', error);
      return false;
    }
    // The next refresh retries a failed acknowledgement.
    await receipt
      .acknowledgePurchases()
      .catch((error: unknown) => reportError(crashReporter, 'billing', error));
    return true;
  }

  async function redeemReceipt(
    receipt: Receipt,
    outcomeWithoutAccess: BillingOutcome,
  ): Promise<BillingOutcome> {
    const isSaved = await saveReceipt(receipt);
    if (hasPremiumAccess(receipt.entitlement, Date.now())) return isSaved ? 'unlocked' : 'unsaved';
    return receipt.hasPendingPayment ? 'pending' : outcomeWithoutAccess;
  }

  /** An unreachable store leaves the cache unchanged. */
  async function refreshEntitlement(): Promise<void> {
    latestRevision += 1;
    const revision = latestRevision;
    const receipt = await billing.currentEntitlement().catch(() => null);
    // Closing the store's payment sheet starts a refresh, whose reply can predate the purchase.
    if (receipt && revision === latestRevision) await saveReceipt(receipt);
  }

  async function purchasePlan(plan: Plan): Promise<BillingOutcome> {
    try {
      const result = await billing.purchase(PRODUCT_IDS[plan]);
      switch (result.status) {
        case 'purchased':
          return await redeemReceipt(result.receipt, 'purchaseFailed');
        case 'pending':
          paymentStore.setState({ hasPendingPayment: true });
          return 'pending';
        case 'cancelled':
          return 'purchaseCancelled';
      }
    } catch (error) {
      reportError(crashReporter, 'billing', error);
      return 'purchaseFailed';
    }
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    try {
      const receipt = await billing.restore();
      return receipt ? await redeemReceipt(receipt, 'nothingToRestore') : 'restoreCancelled';
    } catch (error) {
      reportError(crashReporter, 'billing', error);
      return 'restoreFailed';
    }
  }

  return { paymentStore, refreshEntitlement, purchasePlan, restorePurchases };
}

export type PremiumController = ReturnType<typeof createPremiumController>;
