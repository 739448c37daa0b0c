import { z } from '@hono/zod-openapi';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  unsupported_document: 415,
  corrupt_document: 422,
  encrypted_document: 422,
  too_many_pages: 422,
  rate_limited: 429,
  converter_busy: 429,
  internal_error: 500,
  mail_failed: 502,
  service_unavailable: 503,
  converter_unavailable: 503,
  conversion_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES)).openapi('ErrorCode'),
      message: z.string().describe('For developers. Clients choose their text by code.'),
      requestId: z.string(),
    }),
  })
  .openapi('Error');

/** An expected failure. Thrown from a handler or middleware, it becomes the error response. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Describes a validation failure as `field: message` pairs. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
