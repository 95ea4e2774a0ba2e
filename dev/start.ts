import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { startDevBackend } from './backend/startDevBackend';
import { DEV_DIRECTORY, spawnExpo } from './node/expoCli';
import { getAppPort, getBackendPort } from './ports';

async function startDevelopment(): Promise<void> {
  const appPort = getAppPort(8081);
  const appOrigin = `http://localhost:${appPort}`;
  const dataDirectory = path.join(DEV_DIRECTORY, '.data');
  mkdirSync(dataDirectory, { recursive: true });

  const backend = await startDevBackend({
    port: getBackendPort(appPort),
    databasePath: path.join(dataDirectory, 'server.sqlite'),
    appOrigin,
  });
  const expo = spawnExpo(
    ['start', '--web', '--dev-client', '--localhost', '--port', String(appPort)],
    DEV_DIRECTORY,
  );
  console.log(`Sobra: ${appOrigin} (Alt+D toggles the dev panel)`);

  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => {
    void backend.close().finally(() => process.exit(exitCode ?? 0));
  });
}

void startDevelopment();
