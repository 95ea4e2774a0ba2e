import type { PremiumServices } from '@/services/premiumServices';

import { PremiumAdSlot } from '../../adapters/premium/PremiumAdSlot';

import { standInBilling, updateStoreAccount } from './billing';

declare global {
  interface Window {
    /** Lets browser tests do what the dev panel's store section does. */
    sobraUpdateStoreAccount: typeof updateStoreAccount;
  }
}

export function createStandInPremiumServices(): PremiumServices {
  window.sobraUpdateStoreAccount = updateStoreAccount;
  return { billing: standInBilling, AdSlot: PremiumAdSlot };
}
