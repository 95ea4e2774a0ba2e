import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';

import type { AppOptions } from './appOptions';
import { createAuthRoutes } from './auth/authRoutes';
import { createSessionStore } from './auth/sessions';
import { createAccountRoutes } from './deletion/accountRoutes';
import { replayDeletions } from './deletion/deleteAccount';
import { respondWithError } from './http/errors';
import { logRequests } from './http/logRequests';
import { createPageRoutes } from './pages/pageRoutes';
import { createRateRoutes } from './rates/rateRoutes';
import { createSyncRoutes } from './sync/syncRoutes';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  imgSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Each call is one server start: it replays the deletion log and begins a new run of cursors. */
export function createApp(options: AppOptions): Hono {
  const { database, logger, getNow } = options;
  replayDeletions(options);
  const sessions = createSessionStore(database, getNow);

  const app = new Hono();
  app.use(logRequests(logger));
  app.use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));

  app.get('/health', (context) => {
    database.prepare('SELECT 1 FROM runs LIMIT 1').get();
    return context.json({ status: 'ok' });
  });
  app.route('/auth', createAuthRoutes(options, sessions));
  app.route('/sync', createSyncRoutes(options, sessions));
  app.route('/account', createAccountRoutes(options, sessions));
  app.route('/rates', createRateRoutes(database));
  app.route('/', createPageRoutes(options));

  app.notFound((context) => respondWithError(context, 'not_found'));
  app.onError((error, context) => {
    // Hono's validator throws this for a body that does not parse.
    if (error instanceof HTTPException) return respondWithError(context, 'invalid_request');
    logger.error('request_failed', error);
    return respondWithError(context, 'internal_error');
  });
  return app;
}
