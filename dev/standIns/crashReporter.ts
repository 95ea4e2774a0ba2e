import type { CrashReporter } from '@/services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  sendReport: (report) => console.info('Crash report', JSON.stringify(report)),
};
