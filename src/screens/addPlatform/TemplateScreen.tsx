import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { MARKETPLACE_IDS, type MarketplaceId } from '@/logic/records/enums';

import { NotFoundScreen } from '../root/NotFoundScreen';

import { AmazonTemplate } from './AmazonTemplate';
import { MagaluTemplate } from './MagaluTemplate';
import { MercadoLivreTemplate } from './MercadoLivreTemplate';
import { ShopeeTemplate } from './ShopeeTemplate';
import { TikTokShopTemplate } from './TikTokShopTemplate';

const TEMPLATE_SCREENS: Record<MarketplaceId, ComponentType> = {
  mercadoLivre: MercadoLivreTemplate,
  shopee: ShopeeTemplate,
  tiktokShop: TikTokShopTemplate,
  amazon: AmazonTemplate,
  magalu: MagaluTemplate,
};

export function TemplateScreen() {
  const params = useLocalSearchParams<{ marketplaceId: string }>();
  const marketplaceId = MARKETPLACE_IDS.find((id) => id === params.marketplaceId);
  const MatchingScreen = marketplaceId ? TEMPLATE_SCREENS[marketplaceId] : NotFoundScreen;
  return <MatchingScreen />;
}
