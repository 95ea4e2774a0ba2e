import { millisecondsInDay } from 'date-fns/constants';

import { createMagaluFees, createMercadoLivreFees } from '@/logic/marketplaces/templateFees';
import { MARKETPLACE_TEMPLATES, TEMPLATE_CURRENCY } from '@/logic/marketplaces/templates';
import { MARKETPLACE_IDS, type MarketplaceId } from '@/logic/records/enums';
import type { FeeSource } from '@/logic/records/feeSource';
import type { FeeSchedule, PlatformProfile } from '@/logic/records/platformProfile';

export const SAMPLE_DAY_COUNT = 365;

const PROFILE_IDS: Record<MarketplaceId, string> = {
  mercadoLivre: '00000000-0000-4000-8000-000000000001',
  shopee: '00000000-0000-4000-8000-000000000002',
  tiktokShop: '00000000-0000-4000-8000-000000000003',
  amazon: '00000000-0000-4000-8000-000000000004',
  magalu: '00000000-0000-4000-8000-000000000005',
};

/** A profile that the shop has deleted. It exists only in the snapshots of old calculations. */
export const DELETED_SOURCE: FeeSource = {
  id: '00000000-0000-4000-8000-000000000006',
  snapshot: {
    type: 'platform',
    name: 'Elo7',
    badgeColor: 'purple',
    fees: { commissionPct: 18, fixedFee: 399, extraPct: 0, feeBands: [] },
  },
};

function createSource(marketplaceId: MarketplaceId, fees?: FeeSchedule): FeeSource {
  const template = MARKETPLACE_TEMPLATES[marketplaceId];
  const { name, badgeColor } = template;
  return {
    id: PROFILE_IDS[marketplaceId],
    snapshot: { type: 'platform', name, badgeColor, fees: fees ?? template.fees },
  };
}

function createFeeHistory(marketplaceId: MarketplaceId, daysAgo = 0, earlierFees?: FeeSchedule) {
  return {
    changeDaysAgo: daysAgo,
    earlierSource: createSource(marketplaceId, earlierFees),
    currentSource: createSource(marketplaceId),
  };
}

/** The earlier fees and their dates are invented, so that the margin check has findings. */
const FEE_HISTORIES = {
  mercadoLivre: createFeeHistory('mercadoLivre', 75, createMercadoLivreFees(12, true)),
  shopee: createFeeHistory('shopee', 130, {
    commissionPct: 20,
    fixedFee: 400,
    extraPct: 0,
    feeBands: [],
  }),
  tiktokShop: createFeeHistory('tiktokShop'),
  amazon: createFeeHistory('amazon'),
  magalu: createFeeHistory('magalu', 200, createMagaluFees(true, 0)),
};

/** Returns the fees of `marketplaceId` as they were `daysAgo` days ago. */
export function getSampleSource(marketplaceId: MarketplaceId, daysAgo: number): FeeSource {
  const { changeDaysAgo, earlierSource, currentSource } = FEE_HISTORIES[marketplaceId];
  return daysAgo > changeDaysAgo ? earlierSource : currentSource;
}

/** Returns the five marketplaces with their current fees. */
export function createSampleProfiles(now: number): PlatformProfile[] {
  return MARKETPLACE_IDS.map((marketplaceId, index) => {
    const { name, badgeColor, fees } = MARKETPLACE_TEMPLATES[marketplaceId];
    const createdAt = now - SAMPLE_DAY_COUNT * millisecondsInDay + index;
    return {
      id: PROFILE_IDS[marketplaceId],
      name,
      badgeColor,
      fees,
      marketplaceId,
      currency: TEMPLATE_CURRENCY,
      feesCheckedAt: now,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
  });
}
