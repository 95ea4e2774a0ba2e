import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_SETTINGS } from '@/logic/settings';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/state/appContext';
import { loadApp, type Startup } from '@/state/loadApp';
import { LocalizerProvider } from '@/state/LocalizerProvider';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette';
import { PaletteContext } from '@/theme/usePalette';

import { AppProviders } from './AppProviders';
import { ErrorPage } from './ErrorScreens';
import { RootErrorBoundary } from './RootErrorBoundary';

interface AppRootProps extends PropsWithChildren {
  services: Services;
  initialStartup: Promise<Startup>;
}

export function AppRoot({ services, initialStartup, children }: AppRootProps) {
  const colorScheme = useColorScheme();
  const [pendingStartup, setPendingStartup] = useState(initialStartup);
  const [startup, setStartup] = useState<Startup | null>(null);

  useEffect(() => {
    void pendingStartup.then(setStartup);
  }, [pendingStartup]);

  useEffect(() => {
    if (startup) hideAsync().catch(() => undefined);
  }, [startup]);

  return (
    <ServicesContext value={services}>
      <PaletteContext value={colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
        {/* The device's language, for errors that occur before the settings are read. */}
        <LocalizerProvider settings={DEFAULT_SETTINGS}>
          <StatusBar style="auto" />
          {startup?.ok === true && (
            <RootErrorBoundary crashReporter={services.crashReporter}>
              <AppProviders {...startup.value}>{children}</AppProviders>
            </RootErrorBoundary>
          )}
          {startup?.ok === false && (
            <ErrorPage
              failure={startup.error}
              onRetry={() => setPendingStartup(loadApp(services))}
            />
          )}
        </LocalizerProvider>
      </PaletteContext>
    </ServicesContext>
  );
}
