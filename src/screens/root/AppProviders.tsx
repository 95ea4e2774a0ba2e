import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { AccountProvider } from '@/state/account/AccountProvider';
import { DatabaseContext } from '@/state/appContext';
import { useDraftPersistence } from '@/state/draftStore';
import type { LoadedApp } from '@/state/loadApp';
import { LocalizerProvider } from '@/state/LocalizerProvider';
import { PremiumProvider } from '@/state/premium/PremiumProvider';
import { useSettings } from '@/state/useSettings';

function DatabaseBackedProviders({ children }: PropsWithChildren) {
  const settings = useSettings();
  useDraftPersistence();
  return (
    <LocalizerProvider settings={settings}>
      <PremiumProvider>
        <AccountProvider>{children}</AccountProvider>
      </PremiumProvider>
    </LocalizerProvider>
  );
}

export function AppProviders({ database, queryClient, children }: PropsWithChildren<LoadedApp>) {
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>
        <DatabaseBackedProviders>{children}</DatabaseBackedProviders>
      </QueryClientProvider>
    </DatabaseContext>
  );
}
