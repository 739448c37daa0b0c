import { createMiddleware } from 'hono/factory';
import type { AppEnv } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { findSession, type Session } from '../routes/auth/sessions.js';

/** Rejects a request without a valid Bearer token; otherwise sets `context.var.session`. */
export const requireSession = createMiddleware<AppEnv & { Variables: { session: Session } }>(
  async (context, next) => {
    const { database, clock } = context.var.dependencies;
    const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await findSession(database, token, clock.getCurrentTime()));
    if (!session) {
      throw new ApiError('unauthorized', 'The Bearer token is missing, expired or revoked', {
        'WWW-Authenticate': 'Bearer',
      });
    }
    context.set('session', session);
    await next();
  },
);

/** The OpenAPI `security` value of a route that uses `requireSession`. */
export const BEARER_SECURITY = [{ bearerToken: [] }];
