export const PLANS = ['yearly', 'monthly', 'lifetime'] as const;

export type Plan = (typeof PLANS)[number];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'sobra_premium_yearly',
  monthly: 'sobra_premium_monthly',
  lifetime: 'sobra_premium_lifetime',
};

export interface StoreProduct {
  plan: Plan;
  /** Formatted by the store, in the currency of the seller's store account. */
  displayPrice: string;
  /** Millionths of a currency unit, or null if the store gives no number. */
  priceMicros: number | null;
}

const MONTHS_PER_YEAR = 12;

export function findPlan(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/**
 * Returns the saving of the yearly plan over twelve monthly payments, or null if there is none.
 * It is rounded down, so that it never overstates.
 */
export function getYearlySavingPct(products: readonly StoreProduct[]): number | null {
  const monthlyPrice = products.find(({ plan }) => plan === 'monthly')?.priceMicros;
  const yearlyPrice = products.find(({ plan }) => plan === 'yearly')?.priceMicros;
  if (!monthlyPrice || !yearlyPrice) return null;
  const monthlyTotal = monthlyPrice * MONTHS_PER_YEAR;
  const savingPct = Math.floor(((monthlyTotal - yearlyPrice) * 100) / monthlyTotal);
  return savingPct > 0 ? savingPct : null;
}
