import type { Entitlement } from '@/logic/premium/entitlement';
import type { StoreProduct } from '@/logic/premium/plans';

/** The store's statement of what the seller owns. */
export interface Receipt {
  entitlement: Entitlement;
  /** A purchase awaits payment, as with Pix. It grants nothing yet. */
  hasPendingPayment: boolean;
  /** Confirms delivery to the store. Call it only after `entitlement` is saved. */
  acknowledgePurchases(): Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' };

/** Every asynchronous method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Named in the renewal terms. */
  storeName: 'App Store' | 'Google Play';
  /** Returns the products on sale, in the order of PLANS. */
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns null if the seller dismisses the store's sign-in prompt. */
  restore(): Promise<Receipt | null>;
  currentEntitlement(): Promise<Receipt>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports changes outside `purchase`: a renewal, a late payment, a redeemed code. */
  subscribe(listener: () => void): () => void;
}
