// The script of the hidden WebView. esbuild bundles it; Metro never sees it.
import 'core-js/stable';

import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import type {
  PageImage,
  PdfInfo,
  RendererErrorCode,
  RendererGlobals,
  RendererOutcome,
  RendererRequest,
} from '../rendererProtocol';
import { openDocument } from './openDocument';

/** The largest texture that every supported GPU accepts. */
const MAX_EDGE_PX = 4096;

const ERROR_CODES: Partial<Record<string, RendererErrorCode>> = {
  PasswordException: 'encrypted_document',
  InvalidPDFException: 'corrupt_document',
  UnknownErrorException: 'corrupt_document',
};

const globals = window as typeof window & RendererGlobals;
let pdfDocument: PDFDocumentProxy | undefined;

async function getInfo(source: PDFDocumentProxy): Promise<PdfInfo> {
  const { width, height } = (await source.getPage(1)).getViewport({ scale: 1 });
  return { pageCount: source.numPages, aspectRatio: width / height };
}

async function renderPage(page: PDFPageProxy, pixelCount: number): Promise<PageImage> {
  const size = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(
      Math.sqrt(pixelCount / (size.width * size.height)),
      MAX_EDGE_PX / Math.max(size.width, size.height),
    ),
  });
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.floor(viewport.width));
  canvas.height = Math.max(1, Math.floor(viewport.height));
  try {
    const canvasContext = canvas.getContext('2d', { willReadFrequently: true });
    if (!canvasContext) throw new Error(`Cannot allocate a canvas of pixelCount ${pixelCount}`);
    // The 'display' intent waits for animation frames, which a hidden WebView does not get.
    await page.render({ canvasContext, viewport, intent: 'print' }).promise;
    const [, pngBase64] = canvas.toDataURL('image/png').split(',');
    return { pngBase64 };
  } finally {
    // WebKit frees the pixels on a resize, and otherwise only at garbage collection.
    canvas.width = 0;
    page.cleanup();
  }
}

async function runCommand(request: RendererRequest, fileUrl: string): Promise<RendererOutcome> {
  try {
    pdfDocument ??= await openDocument(fileUrl);
    if (request.type === 'getInfo') return { result: await getInfo(pdfDocument) };
    const page = await pdfDocument.getPage(request.pageNumber);
    return { result: await renderPage(page, request.pixelCount) };
  } catch (error) {
    const { name, message } = error as Error;
    return { errorCode: ERROR_CODES[name] ?? 'renderer_failed', message: `${name}: ${message}` };
  }
}

globals.handleRequest = (request, fileUrl) => {
  void runCommand(request, fileUrl).then((outcome) => {
    globals.ReactNativeWebView.postMessage(
      JSON.stringify({ ...outcome, requestId: request.requestId }),
    );
  });
};
