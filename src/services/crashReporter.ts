export type ErrorCode =
  | 'startup'
  | 'render'
  | 'databaseRead'
  | 'databaseWrite'
  | 'sync'
  | 'account'
  | 'export'
  | 'import'
  | 'billing'
  | 'uncaught';

/** Has no error message, because messages can quote a seller's data. */
export interface CrashReport {
  code: ErrorCode;
  stackFrames: string[];
}

export interface CrashReporter {
  /** Must not throw. A report that cannot be sent is dropped. */
  sendReport(report: CrashReport): void;
}

export function createCrashReport(code: ErrorCode, error: unknown): CrashReport {
  if (!(error instanceof Error)) return { code, stackFrames: [] };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return { code, stackFrames: stackLines.filter((line) => /^\s+at /.test(line)) };
}

export function reportError(crashReporter: CrashReporter, code: ErrorCode, error: unknown): void {
  crashReporter.sendReport(createCrashReport(code, error));
}
