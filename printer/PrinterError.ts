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

/** Returns the code of a `PrinterError` or of its serialized form, and `unknown` for other errors. */
export function getPrinterErrorCode(error: unknown): PrinterErrorCode {
  const { name, code } = (error ?? {}) as Partial<PrinterError>;
  return name === 'PrinterError' && code ? code : 'unknown';
}
