import type { DocumentService } from '@/services/types';

import BrowserPdfRendererView from './BrowserPdfRendererView';
import BrowserPdfView from './BrowserPdfView';

export const browserDocumentService: DocumentService = {
  PdfView: BrowserPdfView,
  PdfRendererView: BrowserPdfRendererView,
  createUploadPart: async (uri, name) => new File([await (await fetch(uri)).blob()], name),
};
