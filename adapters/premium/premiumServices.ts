import type { PremiumServices } from '@/services/premiumServices';

import { PremiumAdSlot } from './PremiumAdSlot';
import { createStoreBilling } from './storeBilling';

export function createPremiumServices(): PremiumServices {
  return { billing: createStoreBilling(), AdSlot: PremiumAdSlot };
}
