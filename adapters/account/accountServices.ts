import type { AccountServices } from '@/services/accountServices';

import { createHttpBackend } from './httpBackend';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureTokenStore } from './secureTokenStore';

export function createAccountServices(backendUrl: string | null): AccountServices {
  const backend = backendUrl === null ? null : createHttpBackend({ baseURL: backendUrl });
  return {
    backend,
    rateSource: backend,
    tokenStore: secureTokenStore,
    connectivity: createNetInfoConnectivity(),
  };
}
