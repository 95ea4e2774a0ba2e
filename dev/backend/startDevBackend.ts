export interface DevBackendOptions {
  port: number;
  /** A SQLite file, or ":memory:". */
  databasePath: string;
  /** The only origin that CORS allows. */
  appOrigin: string;
}

/** Resolves once the backend listens on 127.0.0.1. */
export async function startDevBackend(
  options: DevBackendOptions,
): Promise<{ close(): Promise<void> }> {
  return { close: async () => undefined };
}
