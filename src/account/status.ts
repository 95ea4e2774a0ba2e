import { createStore, type StoreApi } from 'zustand/vanilla';

export type DeletionOutcome = 'accountDeleted' | 'newerAccountKept' | 'deviceErased';

/** Lasts until the app closes. What must survive a relaunch is in the stored Account. */
export interface AccountStatus {
  /** A sync or a deletion request is in progress. */
  isRunning: boolean;
  /** Why the last run failed, or null if it did not. */
  failure: 'offline' | 'updateRequired' | null;
  /** How many records the server refused in the last complete sync. */
  rejectedCount: number;
  deletionOutcome: DeletionOutcome | null;
}

export type AccountStatusStore = StoreApi<AccountStatus>;

export function createStatusStore(): AccountStatusStore {
  return createStore<AccountStatus>(() => ({
    isRunning: false,
    failure: null,
    rejectedCount: 0,
    deletionOutcome: null,
  }));
}
