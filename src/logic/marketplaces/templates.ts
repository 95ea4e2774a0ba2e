import type { BadgeColor, MarketplaceId } from '../records/enums';
import type { FeeSchedule } from '../records/platformProfile';

import publishedFees from './publishedFees.json';

export interface MarketplaceTemplate {
  name: string;
  badgeColor: BadgeColor;
  /** YYYY-MM-DD, or null when the marketplace gives no date. */
  effectiveFrom: string | null;
  checkedOn: string;
  officialPage: string | null;
  /** The public transcriptions that the figures come from. */
  transcribedIn: string[];
  fees: FeeSchedule;
}

/** The templates describe the marketplaces' Brazilian sites. */
export const TEMPLATE_CURRENCY = 'BRL';

export const MARKETPLACE_TEMPLATES: Record<MarketplaceId, MarketplaceTemplate> = {
  mercadoLivre: { name: 'Mercado Livre', badgeColor: 'yellow', ...publishedFees.mercadoLivre },
  shopee: { name: 'Shopee', badgeColor: 'coral', ...publishedFees.shopee },
  tiktokShop: { name: 'TikTok Shop', badgeColor: 'pink', ...publishedFees.tiktokShop },
  amazon: { name: 'Amazon', badgeColor: 'slate', ...publishedFees.amazon },
  magalu: { name: 'Magalu', badgeColor: 'blue', ...publishedFees.magalu },
};
