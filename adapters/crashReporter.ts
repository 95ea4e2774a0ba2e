import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '@/services/crashReporter';

const CRASHLYTICS_NATIVE_MODULE = 'NativeRNFBTurboCrashlytics';

const ignoreError = () => undefined;

/** In a build that does not link Firebase, it loads no Firebase code and drops every report. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get(CRASHLYTICS_NATIVE_MODULE)) return { sendReport: () => undefined };

  const startup = import('./crashlyticsReporter')
    .then(({ startCrashlytics }) => startCrashlytics())
    .catch(ignoreError);
  return {
    sendReport(report) {
      startup.then((reporter) => reporter?.sendReport(report)).catch(ignoreError);
    },
  };
}
