import type { PremiumServices } from '@/services/premiumServices';

export function createStandInPremiumServices(): PremiumServices {
  return {};
}
