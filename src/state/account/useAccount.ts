import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AccountClient, RemoteAccount } from '@/account/accountClient';
import type { AccountStatus } from '@/account/status';
import { ACCOUNT_VALUE, type Account } from '@/db/accountRepository';
import { countUnsentRecords } from '@/db/localDataRepository';

import { useDatabase, useRequiredContext } from '../appContext';
import { useStoredValue } from '../useStoredValue';

export const AccountClientContext = createContext<AccountClient | null>(null);

export function useAccountClient(): AccountClient {
  return useRequiredContext(AccountClientContext);
}

/** For components that are rendered only in a build with a backend address. */
export function useRemoteAccount(): RemoteAccount {
  const { remote } = useAccountClient();
  if (!remote) throw new Error('useRemoteAccount requires services.backend');
  return remote;
}

/** The owner of this device's records, signed in or not. */
export function useAccount(): Account | null {
  return useStoredValue(ACCOUNT_VALUE);
}

export function useAccountStatus(): AccountStatus {
  return useStore(useAccountClient().status);
}

export function useUnsentCount(): number {
  const database = useDatabase();
  const { data } = useQuery({
    // A sync reply that only clears unsent flags reports a write to storedValues alone.
    queryKey: ['unsentCount', 'profiles', 'structures', 'calculations', 'storedValues'],
    queryFn: () => database.read(countUnsentRecords),
  });
  return data ?? 0;
}
