import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { Logger } from '../logger';

/** Logs the route's pattern, never the URL, which is text that the client chose. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info('request', {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    });
  };
}
