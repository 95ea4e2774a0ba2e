import { Hono } from 'hono';
import { z } from 'zod';

import { respondWithError } from '../../server/src/http/errors';
import { validateInput } from '../../server/src/http/validation';

const DELAY_MS = 3000;

const faultSchema = z.strictObject({ mode: z.enum(['succeed', 'delay', 'fail', 'unauthorized']) });

export type FaultMode = z.infer<typeof faultSchema>['mode'];

/** Serves /dev/fault, and applies its mode to every route that is mounted after this one. */
export function createFaultSwitch(): Hono {
  let mode: FaultMode = 'succeed';

  return new Hono()
    .get('/dev/fault', (context) => context.json({ mode }))
    .put('/dev/fault', validateInput('json', faultSchema), (context) => {
      mode = context.req.valid('json').mode;
      return context.json({ mode });
    })
    .use(async (context, next) => {
      if (mode === 'fail') return respondWithError(context, 'internal_error');
      if (mode === 'unauthorized' && ['/sync', '/account'].includes(context.req.path)) {
        return respondWithError(context, 'unauthorized');
      }
      if (mode === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      return next();
    });
}
