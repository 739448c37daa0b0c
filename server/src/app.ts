import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import type { AppDependencies, AppEnv } from './dependencies.js';
import { ApiError } from './errors.js';
import { handleError } from './middleware/handleError.js';
import { logRequest } from './middleware/logRequest.js';
import { apiRouter } from './routes/index.js';

export function createApp(dependencies: AppDependencies): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  app.use(async (context, next) => {
    context.set('dependencies', dependencies);
    context.header('Cache-Control', 'no-store');
    context.header('X-Content-Type-Options', 'nosniff');
    await next();
  });
  app.use(requestId(), logRequest);
  app.route('/', apiRouter);
  app.notFound((context) => {
    const message = `No route matches ${context.req.method} ${context.req.path}`;
    return handleError(new ApiError('not_found', message), context);
  });
  app.onError(handleError);
  return app;
}
