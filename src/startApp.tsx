import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { AppRoot } from './screens/root/AppRoot';
import type { Services } from './services/services';
import { loadApp } from './state/loadApp';

/** `Frame` wraps the screens, inside the app's providers. */
export function startApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  // The database opens while React mounts.
  const startup = loadApp(services);
  preventAutoHideAsync().catch(() => undefined);
  const routes = require.context('../app');

  registerRootComponent(function App() {
    return (
      <AppRoot services={services} initialStartup={startup}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </AppRoot>
    );
  });
}
