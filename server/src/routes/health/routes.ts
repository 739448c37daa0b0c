import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { createRouter, describeErrors, describeJson } from '../routeHelpers.js';

const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the server can query its database',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The server is ready'),
    ...describeErrors(),
  },
});

export const healthRouter = createRouter().openapi(getHealthRoute, async (context) => {
  await context.var.dependencies.database.execute(sql`select 1`);
  return context.json({ status: 'ok' as const }, 200);
});
