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

/** "at name (location)" or "at location", as Hermes and V8 print a frame. */
const STACK_FRAME =
  /^\s+at (?:async |new )?(?:([\w$.<>?]+) (?:\[as .*\] )?\()?(.+):(\d+):(\d+)\)?$/;
/** The file name in a path, a URL or Hermes's "address at path". */
const SCRIPT_NAME =
  /(?:^|[/\\]|^address at )([\w.-]+\.(?:bundle|jsbundle|hbc|[cm]?js|tsx?))(?:$|\?|\/\/&)/;

/** Rebuilds `line` from its function name, file name and position. Other text gives no frame. */
function parseStackFrame(line: string): string[] {
  const [, functionName = 'anonymous', location = '', lineNumber, column] =
    STACK_FRAME.exec(line) ?? [];
  const scriptName = SCRIPT_NAME.exec(location)?.[1];
  return scriptName ? [`at ${functionName} (${scriptName}:${lineNumber}:${column})`] : [];
}

function listStackFrames({ stack, message }: Error): string[] {
  // A stack starts with the message, which can span lines that look like frames. If `message` was
  // reassigned, the end of the original is unknown and no line can be trusted.
  if (!stack?.includes(message)) return [];
  const messageLines = new Set(message.split('\n'));
  return stack
    .split('\n')
    .filter((line) => !messageLines.has(line))
    .flatMap(parseStackFrame);
}

export function createCrashReport(code: ErrorCode, error: unknown): CrashReport {
  return { code, stackFrames: error instanceof Error ? listStackFrames(error) : [] };
}

export function reportError(crashReporter: CrashReporter, code: ErrorCode, error: unknown): void {
  crashReporter.sendReport(createCrashReport(code, error));
}
