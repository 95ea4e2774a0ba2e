import type { AccountServices } from '@/services/accountServices';

export function createAccountServices(backendUrl: string | null): AccountServices {
  return { rateSource: null };
}
