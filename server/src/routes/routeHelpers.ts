import { OpenAPIHono, z } from '@hono/zod-openapi';
import type { AppConfig } from '../config.js';
import type { AppEnv } from '../dependencies.js';
import { ApiError, ERROR_STATUSES, errorSchema, formatIssues, type ErrorCode } from '../errors.js';
import { gradeSchema } from '../subjects.js';

/** Creates a router whose validation failures become `invalid_request` errors. */
export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
    },
  });
}

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

/** Builds the OpenAPI responses for `codes` and for the errors that any route can return. */
export function describeErrors(...codes: ErrorCode[]): object {
  const allCodes = [...new Set<ErrorCode>([...codes, 'internal_error', 'service_unavailable'])];
  const statuses = new Set(allCodes.map((code) => ERROR_STATUSES[code]));
  return Object.fromEntries(
    [...statuses].map((status) => {
      const statusCodes = allCodes.filter((code) => ERROR_STATUSES[code] === status);
      return [status, describeJson(errorSchema, statusCodes.join(', '))];
    }),
  );
}

/** An optional query parameter whose empty value, as in `?subject=`, counts as absent. */
export function defineOptionalParameter<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional());
}

export const gradeParameterSchema = defineOptionalParameter(z.preprocess(Number, gradeSchema));

/** Builds the absolute URL at which a client reaches `path`, which starts with a slash. */
export function buildPublicUrl(config: AppConfig, requestUrl: string, path: string): string {
  return (config.publicUrl ?? new URL(requestUrl).origin) + path;
}
