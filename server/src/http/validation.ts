import { zValidator } from '@hono/zod-validator';
import type { MiddlewareHandler, ValidationTargets } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { ZodType } from 'zod';

import { respondWithError } from './errors';

/** The limit for a body that holds an e-mail address or a code. */
export const MAX_FORM_BYTES = 4096;

export function limitBody(maxBytes: number): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: (context) => respondWithError(context, 'body_too_large'),
  });
  // `bodyLimit` converts the body to a web stream, which is slow. Node reads no byte past
  // Content-Length, so a declared length within `maxBytes` needs no further check.
  return (context, next) =>
    Number(context.req.header('Content-Length')) <= maxBytes ? next() : enforceLimit(context, next);
}

export function validateInput<Target extends keyof ValidationTargets, Schema extends ZodType>(
  target: Target,
  schema: Schema,
) {
  return zValidator(target, schema, (result, context) =>
    result.success ? undefined : respondWithError(context, 'invalid_request'),
  );
}
