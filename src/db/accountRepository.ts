import type { Session } from './database';
import { selectStoredValue, upsertStoredValue, type StoredValue } from './storedValueRepository';

/** The account that owns this device's records. It outlives sign-out and session expiry. */
export interface Account {
  userId: string;
  email: string;
  sessionStatus: 'active' | 'expired' | 'signedOut';
  cursor: string | null;
  lastSyncAt: number | null;
  isDeletionPending: boolean;
}

/** Null while the records have no owner. */
export const ACCOUNT_VALUE: StoredValue<Account | null> = { key: 'account', defaultValue: null };

export function selectAccount(session: Session): Promise<Account | null> {
  return selectStoredValue(session, ACCOUNT_VALUE);
}

export function upsertAccount(session: Session, account: Account): Promise<void> {
  return upsertStoredValue(session, ACCOUNT_VALUE, account);
}
