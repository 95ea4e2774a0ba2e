import { startHttpServer } from '../../server/src/http/httpServer';

import { createDevApp } from './devApp';
import { createStandInMailer } from './standInMailer';
import { createStandInOptions } from './standInOptions';

export interface DevBackendOptions {
  port: number;
  /** A SQLite file, or ":memory:". */
  databasePath: string;
  /** The only origin that CORS allows. */
  appOrigin: string;
}

/** Resolves once the backend listens on 127.0.0.1. */
export async function startDevBackend({
  port,
  databasePath,
  appOrigin,
}: DevBackendOptions): Promise<{ close(): Promise<void> }> {
  const options = {
    ...createStandInOptions(databasePath),
    mailer: createStandInMailer(({ email, code }) => console.log(`Code for ${email}: ${code}`)),
  };
  const server = await startHttpServer(createDevApp(options, appOrigin), '127.0.0.1', port);
  return {
    async close() {
      await server.close();
      options.database.close();
    },
  };
}
