import { once } from 'node:events';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startDevBackend } from '../backend/startDevBackend';
import { getBackendPort } from '../ports';

import { DEV_DIRECTORY, runExpo } from './expoCli';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds the dev entry for production: minified, and without React's development checks. */
export function exportWebBuild(): Promise<void> {
  return runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], DEV_DIRECTORY);
}

/** Serves the exported build on loopback, with an in-memory backend. */
export async function serveWebBuild(
  appPort: number,
): Promise<{ appOrigin: string; close(): Promise<void> }> {
  const appOrigin = `http://localhost:${appPort}`;
  const backend = await startDevBackend({
    port: getBackendPort(appPort),
    databasePath: ':memory:',
    appOrigin,
  });

  const site = new Hono();
  site.on('GET', ['/_expo/*', '/assets/*'], (context, next) => {
    // These file names contain a hash of their content.
    context.header('Cache-Control', 'public, max-age=31536000, immutable');
    return next();
  });
  site.use(serveStatic({ root: OUTPUT_DIRECTORY }));
  site.get('*', serveStatic({ root: OUTPUT_DIRECTORY, path: 'index.html' }));
  const server = serve({ fetch: site.fetch, hostname: '127.0.0.1', port: appPort });
  await once(server, 'listening');

  return {
    appOrigin,
    async close() {
      server.close();
      await backend.close();
    },
  };
}
