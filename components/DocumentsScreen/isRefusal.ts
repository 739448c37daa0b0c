import { getErrorCode, type ErrorCode } from '@/utils/errors';

const REFUSAL_CODES: ErrorCode[] = [
  'payload_too_large',
  'too_many_pages',
  'unsupported_document',
  'corrupt_document',
  'encrypted_document',
];

/** Tells whether `error` is caused by the file itself, so that a retry cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getErrorCode(error));
}
