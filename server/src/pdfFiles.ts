import { PDFDocument } from '@cantoo/pdf-lib';

/** The inclusive limits on an uploaded document and on a paper. The app applies the same ones. */
export const MAX_DOCUMENT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_PAGE_COUNT = 50;

/** Rejects if `pdf` is malformed or needs a password to open. */
export async function countPdfPages(pdf: Uint8Array): Promise<number> {
  // The empty password opens files that only restrict editing.
  const document = await PDFDocument.load(pdf, { password: '', updateMetadata: false });
  return document.getPageCount();
}
