import type { AccountServices, Connectivity, TokenStore } from '@/services/accountServices';

import { createHttpBackend } from '../../adapters/account/httpBackend';

const TOKEN_KEY = 'sobra.session';

const tokenStore: TokenStore = {
  loadToken: async () => JSON.parse(localStorage.getItem(TOKEN_KEY) ?? 'null'),
  saveToken: async (session) => localStorage.setItem(TOKEN_KEY, JSON.stringify(session)),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity: Connectivity = {
  subscribeToReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export function createBrowserAccountServices(backendUrl: string): AccountServices {
  const backend = createHttpBackend({ baseURL: backendUrl });
  return { backend, rateSource: backend, tokenStore, connectivity };
}
