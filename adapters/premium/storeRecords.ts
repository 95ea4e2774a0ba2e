import { millisecondsInWeek } from 'date-fns/constants';
import type { ProductOrSubscription, Purchase, SubscriptionOffer } from 'expo-iap';

import { getAccessEndTime, type Entitlement } from '@/logic/premium/entitlement';
import { findPlan, PRODUCT_IDS, type Plan, type StoreProduct } from '@/logic/premium/plans';

const MICROS_PER_UNIT = 1_000_000;

/** A Play base plan has one pricing phase. Trials and discounts put further phases before it. */
export function findBasePlanOffer(product: ProductOrSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export function toStoreProduct(plan: Plan, product: ProductOrSubscription): StoreProduct {
  // The product's own price on Play is that of its first offer, which can be a free trial.
  const basePhase = findBasePlanOffer(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (basePhase) {
    const { formattedPrice, priceAmountMicros } = basePhase;
    return { plan, displayPrice: formattedPrice, priceMicros: Number(priceAmountMicros) };
  }
  const { displayPrice, price } = product;
  return { plan, displayPrice, priceMicros: price ? Math.round(price * MICROS_PER_UNIT) : null };
}

function grantsPremium(purchase: Purchase): boolean {
  const isRefunded = 'revocationDateIOS' in purchase && purchase.revocationDateIOS;
  const isSuspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid;
  const isPremiumProduct = findPlan(purchase.productId) !== undefined;
  return isPremiumProduct && purchase.purchaseState === 'purchased' && !isRefunded && !isSuspended;
}

function getExpiryTime(purchase: Purchase, now: number): number | null {
  if (purchase.productId === PRODUCT_IDS.lifetime) return null;
  if ('expirationDateIOS' in purchase && purchase.expirationDateIOS) {
    const billingGraceEnd = purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
    return Math.max(purchase.expirationDateIOS, billingGraceEnd);
  }
  // Play gives no expiry date, so each successful check is valid for a week.
  return now + millisecondsInWeek;
}

/** Returns the longest-lasting entitlement among `purchases`. */
export function toEntitlement(purchases: readonly Purchase[], now: number): Entitlement {
  let longest: Entitlement = { tier: 'free', verifiedAt: now };
  for (const purchase of purchases.filter(grantsPremium)) {
    const candidate: Entitlement = {
      tier: 'premium',
      productId: purchase.productId,
      expiresAt: getExpiryTime(purchase, now),
      verifiedAt: now,
    };
    if (getAccessEndTime(candidate) > getAccessEndTime(longest)) longest = candidate;
  }
  return longest;
}

/** StoreKit does not report whether a transaction is finished, and finishing twice is harmless. */
export function needsAcknowledgement(purchase: Purchase): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState === 'purchased' && !isAcknowledged;
}
