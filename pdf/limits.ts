import { AppError } from '@/utils/errors';

/** Both limits are inclusive. The server applies the same ones. */
export const MAX_DOCUMENT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_PAGE_COUNT = 50;

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new AppError(
      'payload_too_large',
      `byteCount ${byteCount} exceeds ${MAX_DOCUMENT_BYTE_COUNT}`,
    );
  }
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('too_many_pages', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
}
