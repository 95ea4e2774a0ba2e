import type { AccountServices } from '@/services/accountServices';

export function createBrowserAccountServices(backendUrl: string): AccountServices {
  return { rateSource: null };
}
