import { createMiddleware } from 'hono/factory';
import type { AppEnv } from '../dependencies.js';

/** Logs one line per request. The query string, headers and body are private and are omitted. */
export const logRequest = createMiddleware<AppEnv>(async (context, next) => {
  const startTime = performance.now();
  await next();
  context.var.dependencies.logger.info(
    {
      requestId: context.var.requestId,
      method: context.req.method,
      path: context.req.path,
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'request completed',
  );
});
