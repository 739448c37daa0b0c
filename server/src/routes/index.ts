import { accountRouter } from './account/routes.js';
import { authRouter } from './auth/routes.js';
import { documentsRouter } from './documents/routes.js';
import { healthRouter } from './health/routes.js';
import { papersRouter } from './papers/routes.js';
import { questionsRouter } from './questions/routes.js';
import { createRouter } from './routeHelpers.js';

export const apiRouter = createRouter();
apiRouter.route('/', healthRouter);
apiRouter.route('/', authRouter);
apiRouter.route('/', accountRouter);
apiRouter.route('/', questionsRouter);
apiRouter.route('/', papersRouter);
apiRouter.route('/', documentsRouter);

apiRouter.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});

export function buildOpenApiDocument(): object {
  return apiRouter.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Slipwise API', version: '1.0.0' },
  });
}
