import type { FeeSchedule } from '../records/platformProfile';

import { AMAZON_CATEGORY_FEES, type AmazonCategory } from './amazonCategories';
import { insertFeeBand } from './feeBands';
import { MARKETPLACE_TEMPLATES } from './templates';

export const SHOPEE_SELLER_TYPES = ['company', 'individual', 'highVolumeIndividual'] as const;
export type ShopeeSellerType = (typeof SHOPEE_SELLER_TYPES)[number];

const SHOPEE_HIGH_VOLUME_FEE = 300;
export const AMAZON_INDIVIDUAL_PLAN_FEE = 200;
export const MAGALU_NEW_SELLER_PCT = 9.9;

export const MERCADO_LIVRE_COMMISSION_RANGES = {
  classic: { minPct: 10, maxPct: 14 },
  premium: { minPct: 15, maxPct: 19 },
};
export type MercadoLivreListing = keyof typeof MERCADO_LIVRE_COMMISSION_RANGES;

export function createShopeeFees(sellerType: ShopeeSellerType): FeeSchedule {
  const { fees } = MARKETPLACE_TEMPLATES.shopee;
  if (sellerType === 'company') return fees;
  const addedFee = sellerType === 'highVolumeIndividual' ? SHOPEE_HIGH_VOLUME_FEE : 0;
  const feeBands = fees.feeBands.map((band) => ({ ...band, fixedFee: band.fixedFee + addedFee }));
  return { ...fees, feeBands, lowPriceCap: undefined };
}

export function createTikTokShopFees(isInShippingProgram: boolean): FeeSchedule {
  const { fees } = MARKETPLACE_TEMPLATES.tiktokShop;
  return { ...fees, serviceFee: isInShippingProgram ? fees.serviceFee : undefined };
}

export function createMercadoLivreFees(
  commissionPct: number,
  usesMercadoEnvios: boolean,
): FeeSchedule {
  const { fees } = MARKETPLACE_TEMPLATES.mercadoLivre;
  return { ...fees, commissionPct, shipping: usesMercadoEnvios ? fees.shipping : undefined };
}

export interface AmazonAnswers {
  category: AmazonCategory;
  isIndividualPlan: boolean;
  usesFba: boolean;
}

export function createAmazonFees({
  category,
  isIndividualPlan,
  usesFba,
}: AmazonAnswers): FeeSchedule {
  const { fees } = MARKETPLACE_TEMPLATES.amazon;
  const {
    commissionPct,
    minCommission = fees.minCommission,
    upperBand,
  } = AMAZON_CATEGORY_FEES[category];
  const fixedFee = isIndividualPlan ? AMAZON_INDIVIDUAL_PLAN_FEE : 0;
  // A band's fixed fee replaces the profile's, so it must include the plan's fee.
  const feeBands = upperBand
    ? insertFeeBand(
        [],
        { ...upperBand, maxPrice: null, fixedFee: upperBand.fixedFee + fixedFee },
        fixedFee,
        1,
      )
    : [];
  return {
    ...fees,
    commissionPct,
    minCommission,
    fixedFee,
    feeBands,
    shipping: usesFba ? fees.shipping : undefined,
  };
}

export function createMagaluFees(isNewSeller: boolean, fixedFee: number): FeeSchedule {
  const { fees } = MARKETPLACE_TEMPLATES.magalu;
  return {
    ...fees,
    fixedFee,
    commissionPct: isNewSeller ? MAGALU_NEW_SELLER_PCT : fees.commissionPct,
  };
}
