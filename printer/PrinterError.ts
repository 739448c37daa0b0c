import type { PrinterErrorCode } from '@/types/printer';

export class PrinterError extends Error {
  override name = 'PrinterError';

  constructor(
    readonly code: PrinterErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): PrinterErrorCode {
  return error instanceof PrinterError ? error.code : 'unknown';
}
