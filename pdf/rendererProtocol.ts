/** The messages between the app and the pdf.js page in `webView/`. Both sides send them as JSON. */

export type RendererRequest =
  | { type: 'getInfo' }
  /** `pixelCount` is the image's approximate area, which bounds memory for any page shape. */
  | { type: 'renderPage'; pageNumber: number; pixelCount: number };

export interface PdfInfo {
  pageCount: number;
  /** Width divided by height, of the first page. */
  aspectRatio: number;
}

export interface PageImage {
  pngBase64: string;
  width: number;
  height: number;
}

export type RendererErrorCode = 'encrypted_document' | 'corrupt_document' | 'renderer_failed';

export type RendererResponse =
  { result: PdfInfo | PageImage } | { errorCode: RendererErrorCode; message: string };

/** The globals of the page: the host calls `handleRequest` and provides `ReactNativeWebView`. */
export interface RendererGlobals {
  handleRequest: (request: RendererRequest, fileUrl: string) => void;
  ReactNativeWebView: { postMessage: (message: string) => void };
}
