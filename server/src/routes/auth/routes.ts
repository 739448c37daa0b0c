import { createRoute, z } from '@hono/zod-openapi';
import { ApiError } from '../../errors.js';
import { limitBodySize } from '../../middleware/limitBodySize.js';
import { BEARER_SECURITY, requireSession } from '../../middleware/requireSession.js';
import { createRouter, describeErrors, describeJson } from '../routeHelpers.js';
import { getClientAddress } from './clientAddress.js';
import { revokeSession } from './sessions.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';

const MAX_BODY_BYTE_COUNT = 4096;

// NFKC converts the full-width letters, digits and ＠ of Chinese input methods.
const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .openapi({ format: 'email', description: 'Letter case and surrounding spaces are ignored.' });

const codeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d{6}$/, 'expected six digits');

const userSchema = z
  .object({ uid: z.uuid(), email: z.email(), createdAt: z.iso.datetime() })
  .openapi('User');

const requestCodeRoute = createRoute({
  operationId: 'requestCode',
  method: 'post',
  path: '/auth/code',
  summary: 'Email a single-use sign-in code that expires in 10 minutes',
  request: {
    body: { required: true, ...describeJson(z.object({ email: emailSchema }), 'The recipient') },
  },
  responses: {
    204: { description: 'The code is sent' },
    ...describeErrors('invalid_request', 'payload_too_large', 'rate_limited', 'mail_failed'),
  },
});

const verifyCodeRoute = createRoute({
  operationId: 'verifyCode',
  method: 'post',
  path: '/auth/verify',
  summary: 'Exchange a sign-in code for a token that expires in 30 days',
  request: {
    body: {
      required: true,
      ...describeJson(z.object({ email: emailSchema, code: codeSchema }), 'The emailed code'),
    },
  },
  responses: {
    200: describeJson(z.object({ token: z.string(), user: userSchema }), 'The new session'),
    ...describeErrors('invalid_request', 'invalid_code', 'payload_too_large', 'rate_limited'),
  },
});

const signOutRoute = createRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/sign-out',
  summary: 'Revoke the token of this request',
  security: BEARER_SECURITY,
  middleware: [requireSession] as const,
  responses: {
    204: { description: 'The token is revoked' },
    ...describeErrors('unauthorized'),
  },
});

export const authRouter = createRouter();

authRouter.use('/auth/*', limitBodySize(MAX_BODY_BYTE_COUNT));

authRouter.openapi(requestCodeRoute, async (context) => {
  await sendSignInCode(context.var.dependencies, {
    ...context.req.valid('json'),
    clientAddress: getClientAddress(context),
    requestId: context.var.requestId,
  });
  return context.body(null, 204);
});

authRouter.openapi(verifyCodeRoute, async (context) => {
  const result = await redeemSignInCode(context.var.dependencies, {
    ...context.req.valid('json'),
    clientAddress: getClientAddress(context),
  });
  if (!result) throw new ApiError('invalid_code', 'code is incorrect, expired or already used');

  const { id, email, createdAt } = result.user;
  const user = { uid: id, email, createdAt: createdAt.toISOString() };
  return context.json({ token: result.token, user }, 200);
});

authRouter.openapi(signOutRoute, async (context) => {
  await revokeSession(context.var.dependencies.database, context.var.session);
  return context.body(null, 204);
});
