import type { AccountDependencies } from '@/account/accountClient';
import type { Database } from '@/db/database';
import type { SessionResponse } from '@/logic/records/api';
import type { TokenStore } from '@/services/accountServices';
import type { Backend } from '@/services/backend';

import { consoleCrashReporter } from '../standIns/crashReporter';

function createMemoryTokenStore(): TokenStore {
  let storedSession: SessionResponse | null = null;
  return {
    loadToken: async () => storedSession,
    async saveToken(session) {
      storedSession = session;
    },
    async deleteToken() {
      storedSession = null;
    },
  };
}

/** Lets tests and benchmarks run the app's account client outside the app. */
export function createNodeAccountDependencies(
  database: Database,
  backend: Backend | null,
): AccountDependencies {
  return {
    database,
    backend,
    tokenStore: createMemoryTokenStore(),
    connectivity: { subscribeToReconnect: () => () => undefined },
    files: { deleteSharedFiles: async () => undefined },
    crashReporter: consoleCrashReporter,
    getNow: () => Date.now(),
    onErased: () => undefined,
  };
}
