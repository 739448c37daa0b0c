import { createRoute } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { signInCodes, users } from '../../db/schema/accounts.js';
import { BEARER_SECURITY, requireSession } from '../../middleware/requireSession.js';
import { createRouter, describeErrors } from '../routeHelpers.js';

const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  summary: 'Delete the user and revoke all of their tokens',
  security: BEARER_SECURITY,
  middleware: [requireSession] as const,
  responses: {
    204: { description: 'The account is deleted' },
    ...describeErrors('unauthorized'),
  },
});

export const accountRouter = createRouter().openapi(deleteAccountRoute, async (context) => {
  const { dependencies, session } = context.var;
  await runTransaction(dependencies.database, async (transaction) => {
    const isCurrentUser = eq(users.id, session.userId);
    const email = transaction.select({ email: users.email }).from(users).where(isCurrentUser);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction.delete(users).where(isCurrentUser);
  });
  return context.body(null, 204);
});
