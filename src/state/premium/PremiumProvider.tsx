import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useDatabase, useRequiredContext, useServices } from '../appContext';

import { createPremiumController, type PremiumController } from './premiumController';

const PremiumContext = createContext<PremiumController | null>(null);

/** Checks the store at launch, on foreground, on reconnect and when the store reports a change. */
export function PremiumProvider({ children }: PropsWithChildren) {
  const { billing, connectivity, crashReporter } = useServices();
  const database = useDatabase();
  const [controller] = useState(() =>
    createPremiumController({ billing, database, crashReporter }),
  );

  useEffect(() => {
    const startRefresh = () => void controller.refreshEntitlement();
    const unsubscribeFromStore = billing.subscribe(startRefresh);
    const unsubscribeFromNetwork = connectivity.subscribeToReconnect(startRefresh);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRefresh();
    });
    startRefresh();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [billing, connectivity, controller]);

  return <PremiumContext value={controller}>{children}</PremiumContext>;
}

export function usePremiumController(): PremiumController {
  return useRequiredContext(PremiumContext);
}

export function useHasPendingPayment(): boolean {
  return useStore(usePremiumController().paymentStore, (state) => state.hasPendingPayment);
}
