import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type MutationRequestPurchaseArgs,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { PLANS, PRODUCT_IDS, type StoreProduct } from '@/logic/premium/plans';
import type { Billing, PurchaseResult, Receipt } from '@/services/billing';

import {
  findBasePlanOffer,
  needsAcknowledgement,
  toEntitlement,
  toStoreProduct,
} from './storeRecords';

interface ActiveRequest {
  productId: string;
  resolve: (purchase: Purchase) => void;
  reject: (error: unknown) => void;
}

async function queryProducts(skus: string[]): Promise<ProductOrSubscription[]> {
  await initConnection();
  return (await fetchProducts({ skus, type: 'all' })) ?? [];
}

async function getProducts(): Promise<StoreProduct[]> {
  const products = await queryProducts(Object.values(PRODUCT_IDS));
  return PLANS.flatMap((plan) => {
    // Play lists a product that it cannot sell with an empty price.
    const product = products.find(
      ({ id, displayPrice }) => id === PRODUCT_IDS[plan] && displayPrice,
    );
    return product ? [toStoreProduct(plan, product)] : [];
  });
}

async function createPurchaseRequest(sku: string): Promise<MutationRequestPurchaseArgs> {
  if (sku === PRODUCT_IDS.lifetime) {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  // Offer tokens expire, so the product is fetched again.
  const [product] = await queryProducts([sku]);
  const offerToken = product && findBasePlanOffer(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}

/**
 * StoreKit and Play Billing through expo-iap. Each operation calls `initConnection`, which returns
 * at once on an open connection and reopens one that Play has dropped.
 */
export function createStoreBilling(): Billing {
  const changeListeners = new Set<() => void>();
  /** Includes expired renewals, which StoreKit redelivers until they are finished. */
  const deliveredPurchases = new Map<string, Purchase>();
  let activeRequest: ActiveRequest | null = null;

  // Never removed, because a payment can complete at any time.
  purchaseUpdatedListener((purchase) => {
    deliveredPurchases.set(purchase.id, purchase);
    if (activeRequest?.productId === purchase.productId) activeRequest.resolve(purchase);
    else changeListeners.forEach((listener) => listener());
  });
  purchaseErrorListener((error) => activeRequest?.reject(error));

  function createReceipt(purchases: Purchase[]): Receipt {
    const purchasesById = new Map(deliveredPurchases);
    for (const purchase of purchases) purchasesById.set(purchase.id, purchase);
    return {
      entitlement: toEntitlement(purchases, Date.now()),
      hasPendingPayment: purchases.some(({ purchaseState }) => purchaseState === 'pending'),
      async acknowledgePurchases() {
        for (const purchase of purchasesById.values()) {
          deliveredPurchases.delete(purchase.id);
          if (needsAcknowledgement(purchase)) {
            await finishTransaction({ purchase, isConsumable: false });
          }
        }
      },
    };
  }

  async function currentEntitlement(): Promise<Receipt> {
    // Offline, both stores answer from their own caches. StoreKit's would end the grace period
    // early, and Play's would extend it without limit.
    if ((await fetchNetworkState()).isConnected === false) throw new Error('device is offline');
    await initConnection();
    return createReceipt(await getAvailablePurchases());
  }

  function waitForPurchase(
    productId: string,
    request: MutationRequestPurchaseArgs,
  ): Promise<Purchase> {
    return new Promise((resolve, reject) => {
      activeRequest = { productId, resolve, reject };
      // The listeners deliver the outcome, except for a StoreKit transaction they have seen before.
      requestPurchase(request).then((reply) => {
        const [purchase] = [reply].flat();
        if (purchase) resolve(purchase);
      }, reject);
    });
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    await initConnection();
    const request = await createPurchaseRequest(productId);
    try {
      const purchase = await waitForPurchase(productId, request);
      if (purchase.purchaseState === 'pending') return { status: 'pending' };
      return { status: 'purchased', receipt: createReceipt([purchase]) };
    } catch (error) {
      switch ((error as ExpoPurchaseError).code) {
        case ErrorCode.UserCancelled:
          return { status: 'cancelled' };
        case ErrorCode.DeferredPayment:
        case ErrorCode.Pending:
          return { status: 'pending' };
        case ErrorCode.AlreadyOwned:
          return { status: 'purchased', receipt: await currentEntitlement() };
        default:
          throw error;
      }
    } finally {
      activeRequest = null;
    }
  }

  async function restoreReceipt(): Promise<Receipt | null> {
    await initConnection();
    try {
      await restorePurchases();
    } catch (error) {
      if (isUserCancelledError(error)) return null;
      throw error;
    }
    return currentEntitlement();
  }

  return {
    storeName: Platform.OS === 'ios' ? 'App Store' : 'Google Play',
    getProducts,
    purchase: purchaseProduct,
    restore: restoreReceipt,
    currentEntitlement,
    openSubscriptionSettings: () => deepLinkToSubscriptions(),
    subscribe(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
}
