import { Hono } from 'hono';

import { rateQuerySchema } from '@/logic/records/api';

import type { Database } from '../database/database';
import { respondWithError } from '../http/errors';
import { validateInput } from '../http/validation';

import { deriveRate } from './deriveRate';
import { loadRateTable } from './rateTable';

export function createRateRoutes(database: Database): Hono {
  return new Hono().get('/', validateInput('query', rateQuerySchema), (context) => {
    const { base, quote } = context.req.valid('query');
    if (base === quote) return respondWithError(context, 'invalid_request');
    const rate = deriveRate(loadRateTable(database), base, quote);
    return rate ? context.json(rate) : respondWithError(context, 'rates_unavailable');
  });
}
