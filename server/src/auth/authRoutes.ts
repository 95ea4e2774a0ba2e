import { Hono, type Context } from 'hono';
import { z } from 'zod';

import {
  codeRequestSchema,
  sessionRequestSchema,
  type CodeResponse,
  type SessionResponse,
} from '@/logic/records/api';

import type { AppOptions } from '../appOptions';
import { respondWithError } from '../http/errors';
import { limitBody, MAX_FORM_BYTES, validateInput } from '../http/validation';
import { SECOND_MS } from '../time';

import { createAccount, findAccountId } from './accounts';
import { CODE_LIFETIME_MS, startChallenge, verifyCode } from './challenges';
import { getBearerToken } from './requireSession';
import { RESEND_INTERVAL_MS } from './sendLimits';
import type { SessionStore } from './sessions';

const signInSchema = z.union([codeRequestSchema, sessionRequestSchema]);

export function createAuthRoutes(options: AppOptions, sessions: SessionStore): Hono {
  const { database, getClientAddress } = options;

  async function sendCode(context: Context, { email, locale }: z.infer<typeof codeRequestSchema>) {
    const result = await startChallenge(options, {
      email,
      language: locale,
      purpose: 'signIn',
      clientAddress: getClientAddress(context),
    });
    if ('error' in result) {
      if (result.error === 'rate_limited') {
        context.header('Retry-After', String(result.retryAfterSeconds));
      }
      return respondWithError(context, result.error);
    }
    const response: CodeResponse = {
      challengeId: result.challengeId,
      expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
      resendInSeconds: RESEND_INTERVAL_MS / SECOND_MS,
    };
    return context.json(response, 202);
  }

  function startSession(context: Context, attempt: z.infer<typeof sessionRequestSchema>) {
    const result = verifyCode(options, { ...attempt, purpose: 'signIn' });
    if ('error' in result) return respondWithError(context, result.error);
    const userId = findAccountId(database, result.email) ?? createAccount(database, result.email);
    const response: SessionResponse = { token: sessions.createSession(userId), userId };
    return context.json(response);
  }

  return new Hono()
    .post('/sign-in', limitBody(MAX_FORM_BYTES), validateInput('json', signInSchema), (context) => {
      const body = context.req.valid('json');
      return 'email' in body ? sendCode(context, body) : startSession(context, body);
    })
    .post('/sign-out', (context) => {
      sessions.deleteSession(getBearerToken(context));
      return context.body(null, 204);
    });
}
