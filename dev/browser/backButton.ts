import { router } from 'expo-router';

/** The screens that intercept going back, to protect unsaved input. */
const GUARDED_PATH = /^\/(platform\/[^/]+|structure\/[^/]+|import)$/;

/**
 * The router answers the browser's Back by replacing its whole state, which no screen can prevent.
 * On a guarded screen, this undoes the step and goes back as Android's back button does.
 */
export function installBackButtonHandler(): void {
  let pendingSteps: (() => void)[] = [];

  // Registered before the router's own listener, so that it can withhold an event from it.
  window.addEventListener('popstate', (event) => {
    const runStep = pendingSteps.shift();
    if (!runStep) return;
    event.stopImmediatePropagation();
    runStep();
  });

  window.navigation?.addEventListener(
    'navigate',
    ({ userInitiated, navigationType, destination }) => {
      const isOneStepBack =
        navigationType === 'traverse' &&
        destination.index + 1 === window.navigation.currentEntry?.index;
      if (!userInitiated || !isOneStepBack || !GUARDED_PATH.test(location.pathname)) return;
      if (router.canGoBack()) pendingSteps = [() => history.forward(), () => router.back()];
    },
  );
}
