import { AppError } from '@/utils/errors';

/** PDF readers look for the header and the end-of-file marker within this distance of each end. */
const MARKER_SEARCH_BYTE_COUNT = 1024;

/** Throws for a truncated download, and for a page that a proxy or captive portal substituted. */
export function assertCompletePdf(bytes: Uint8Array): void {
  const head = String.fromCharCode(...bytes.subarray(0, MARKER_SEARCH_BYTE_COUNT));
  const tail = String.fromCharCode(...bytes.subarray(-MARKER_SEARCH_BYTE_COUNT));
  if (!head.includes('%PDF-') || !tail.includes('%%EOF')) {
    throw new AppError('incomplete_download', `${bytes.length} bytes are not a complete PDF`);
  }
}
