import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReport, type CrashReport, type CrashReporter } from '@/services/crashReporter';

/** Crashlytics uploads an error's message and stack unchanged, so it only receives this copy. */
function createScrubbedError({ code, stackFrames }: CrashReport): Error {
  const error = new Error(code);
  error.stack = [`Error: ${code}`, ...stackFrames].join('\n    ');
  return error;
}

export function startCrashlytics(): CrashReporter {
  // getCrashlytics installs its own global handler, which must not see an original error.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    crashlyticsHandler(createScrubbedError(createCrashReport('uncaught', error)), isFatal),
  );

  return {
    sendReport: (report) => recordError(crashlytics, createScrubbedError(report)),
  };
}
