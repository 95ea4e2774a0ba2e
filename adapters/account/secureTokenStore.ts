import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '@/services/accountServices';

const TOKEN_KEY = 'session';

export const secureTokenStore: TokenStore = {
  loadToken: async () => JSON.parse((await getItemAsync(TOKEN_KEY)) ?? 'null'),
  saveToken: (session) =>
    setItemAsync(TOKEN_KEY, JSON.stringify(session), {
      // A sync can finish after the screen locks, and a backup cannot move the token elsewhere.
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
