type LogFields = Record<string, string | number | string[] | undefined>;

export interface Logger {
  info(event: string, fields?: LogFields): void;
  error(event: string, error: unknown): void;
}

/** Omits `error.message`, because SQL, SMTP and parser errors can quote a seller's data. */
function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    errorName: error.name,
    errorCode: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map((line) => line.trim())
      .filter((line) => line.startsWith('at ')),
  };
}

/** Passes one JSON object per event to `writeLine`. */
export function createLogger(writeLine: (line: string) => void): Logger {
  const writeEntry = (level: string, event: string, fields?: LogFields) =>
    writeLine(JSON.stringify({ time: new Date().toISOString(), level, event, ...fields }));

  return {
    info: (event, fields) => writeEntry('info', event, fields),
    error: (event, error) => writeEntry('error', event, describeError(error)),
  };
}
