import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { getErrorCode, getErrorMessage, unwrapQueryError } from './db/databaseErrors.js';

// An allowlist, because the other properties of database errors contain row and parameter values.
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  return {
    code: getErrorCode(cause),
    message: getErrorMessage(cause),
    stack: cause instanceof Error ? cause.stack : undefined,
  };
}

/** Creates a JSON logger. Pass errors under the `error` key, which omits query parameters. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
