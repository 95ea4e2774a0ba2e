import type { SessionResponse } from '@/logic/records/api';

import type { Backend } from './backend';
import type { RateSource } from './rateSource';

/** Keeps the session token, with the id of its account, outside the database. */
export interface TokenStore {
  loadToken(): Promise<SessionResponse | null>;
  saveToken(session: SessionResponse): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` on each change from offline to online. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface AccountServices {
  /** Null in a build without a backend address. */
  backend: Backend | null;
  /** Null in a build without a backend address. */
  rateSource: RateSource | null;
  tokenStore: TokenStore;
  connectivity: Connectivity;
}
