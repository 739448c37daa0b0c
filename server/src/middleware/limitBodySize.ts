import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

export function limitBodySize(maxByteCount: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxByteCount,
    onError: () => {
      throw new ApiError('payload_too_large', `Request body exceeds ${maxByteCount} bytes`);
    },
  });
}
