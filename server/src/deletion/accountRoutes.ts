import { Hono } from 'hono';

import type { AppOptions } from '../appOptions';
import { getBearerToken } from '../auth/requireSession';
import type { SessionStore } from '../auth/sessions';
import { respondWithError } from '../http/errors';

import { deleteAccount } from './deleteAccount';

export function createAccountRoutes(options: AppOptions, sessions: SessionStore): Hono {
  return new Hono().delete('/', (context) => {
    const token = getBearerToken(context);
    if (sessions.belongsToDeletedAccount(token)) return context.body(null, 204);

    const accountId = sessions.renewSession(token);
    if (accountId === undefined) return respondWithError(context, 'unauthorized');
    deleteAccount(options, accountId);
    return context.body(null, 204);
  });
}
