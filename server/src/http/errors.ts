import type { Context } from 'hono';

import { API_ERROR_STATUSES, type ApiErrorCode } from '@/logic/records/apiLimits';

export function respondWithError(context: Context, error: ApiErrorCode): Response {
  return context.json({ error }, API_ERROR_STATUSES[error]);
}
