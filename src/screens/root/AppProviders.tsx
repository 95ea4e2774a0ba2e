import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { SETTINGS_VALUE } from '@/db/settingsRepository';
import { AccountProvider } from '@/state/account/AccountProvider';
import { DatabaseContext, SettingsContext } from '@/state/appContext';
import { useDraftPersistence } from '@/state/draftStore';
import type { LoadedApp } from '@/state/loadApp';
import { LocalizerProvider } from '@/state/LocalizerProvider';
import { PremiumProvider } from '@/state/premium/PremiumProvider';
import { useStoredValue } from '@/state/useStoredValue';

function DatabaseBackedProviders({ children }: PropsWithChildren) {
  const settings = useStoredValue(SETTINGS_VALUE);
  useDraftPersistence();
  return (
    <SettingsContext value={settings}>
      <LocalizerProvider settings={settings}>
        <PremiumProvider>
          <AccountProvider>{children}</AccountProvider>
        </PremiumProvider>
      </LocalizerProvider>
    </SettingsContext>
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
