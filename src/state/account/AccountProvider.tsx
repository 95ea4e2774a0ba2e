import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { createAccountClient } from '@/account/accountClient';

import { useDatabase, useServices } from '../appContext';
import { clearDrafts } from '../draftStore';

import { AccountClientContext } from './useAccount';

export function AccountProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const database = useDatabase();
  const [client] = useState(() =>
    createAccountClient({ ...services, database, getNow: () => Date.now(), onErased: clearDrafts }),
  );

  useEffect(() => {
    void client.runLaunchCleanup();
    const { remote } = client;
    if (!remote) return;

    const stopAutoSync = remote.startAutoSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') remote.requestSync();
    });
    return () => {
      stopAutoSync();
      subscription.remove();
    };
  }, [client]);

  return <AccountClientContext value={client}>{children}</AccountClientContext>;
}
