import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import { respondWithError } from '../http/errors';

import type { SessionStore } from './sessions';

/** Returns an empty string, which matches no session, if the header is missing or malformed. */
export function getBearerToken(context: Context): string {
  return /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1] ?? '';
}

export function requireSession(sessions: SessionStore) {
  return createMiddleware<{ Variables: { accountId: string } }>(async (context, next) => {
    const accountId = sessions.renewSession(getBearerToken(context));
    if (accountId === undefined) return respondWithError(context, 'unauthorized');
    context.set('accountId', accountId);
    return next();
  });
}
