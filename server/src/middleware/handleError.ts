import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import type { AppEnv } from '../dependencies.js';
import { ApiError, ERROR_STATUSES } from '../errors.js';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Turns every failure into the API's one error shape, and logs the unexpected ones. */
export function handleError(error: Error, context: Context<AppEnv>): Response {
  const { requestId, dependencies } = context.var;
  const { code, message, headers } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500 && !(error instanceof ApiError)) {
    dependencies.logger.error({ requestId, error }, 'request failed');
  }
  return context.json({ error: { code, message, requestId } }, status, headers);
}
