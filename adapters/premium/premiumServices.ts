import type { PremiumServices } from '@/services/premiumServices';

export function createPremiumServices(): PremiumServices {
  return {};
}
