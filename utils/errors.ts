import i18next from 'i18next';

import errorMessages from '@/locales/en/errors';

/** The code of a failure that has a message for the user. */
export type ErrorCode = keyof typeof errorMessages;

/** A failure that the user can act on. Redux Toolkit keeps `code` when it serializes the error. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && value in errorMessages;
}

/** Returns the code of an `AppError` or of its serialized form, and `unknown` for other errors. */
export function getErrorCode(error: unknown): ErrorCode {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && isErrorCode(error.code) ? error.code : 'unknown';
}

export function getErrorMessage(error: unknown): string {
  return i18next.t(`errors.${getErrorCode(error)}`);
}

export function isAbortError(error: unknown): boolean {
  const hasName = typeof error === 'object' && error !== null && 'name' in error;
  return (hasName && error.name === 'AbortError') || getErrorCode(error) === 'cancelled';
}
