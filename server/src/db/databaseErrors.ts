import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, and the SQLSTATE classes for connection exceptions (08), insufficient resources
// (53), objects not in the required state (55, such as a database that refuses connections) and
// operator intervention (57, such as shutdown and statement timeout).
const UNAVAILABLE_CODE_PATTERN =
  /^(?:ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_|08|53|55|57)/;
// node-postgres reports these conditions without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(?:Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Removes Drizzle's wrapper, whose message and stack quote the query's parameter values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE or the Node.js system error code. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause) ?? '') ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  );
}

/** Describes any error in one line that contains no query parameters. */
export function getErrorMessage(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof AggregateError) return cause.errors.map(getErrorMessage).join('; ');
  return cause instanceof Error ? cause.message : String(cause);
}
