import type { DocumentService } from '../../types';
import DevicePdfRendererView from './DevicePdfRendererView';
import DevicePdfView from './DevicePdfView';

export const deviceDocumentService: DocumentService = {
  PdfView: DevicePdfView,
  PdfRendererView: DevicePdfRendererView,
  // React Native's FormData takes this object in place of a Blob. Android requires its type.
  createUploadPart: (uri, name) =>
    Promise.resolve({ uri, name, type: 'application/octet-stream' } as unknown as Blob),
};
