/** The messages between the app and the pdf.js page in `webView/`. Both sides send them as JSON. */

export type RendererCommand =
  | { type: 'getInfo' }
  /** `pixelCount` is the image's approximate area, which bounds memory for any page shape. */
  | { type: 'renderPage'; pageNumber: number; pixelCount: number };

export type RendererRequest = RendererCommand & { requestId: number };

export interface PdfInfo {
  pageCount: number;
  /** Width divided by height, of the first page. */
  aspectRatio: number;
}

export interface PageImage {
  pngBase64: string;
}

export type RendererErrorCode = 'encrypted_document' | 'corrupt_document' | 'renderer_failed';

export type RendererOutcome =
  { result: PdfInfo | PageImage } | { errorCode: RendererErrorCode; message: string };

export type RendererResponse = RendererOutcome & { requestId: number };

/** The globals of the page: the view calls `handleRequest` and provides `ReactNativeWebView`. */
export interface RendererGlobals {
  handleRequest: (request: RendererRequest, fileUrl: string) => void;
  ReactNativeWebView: { postMessage: (message: string) => void };
}

/** The props of the invisible view that runs the page for one file. */
export interface RendererViewProps {
  fileUri: string;
  onLoad: (sendRequest: (request: RendererRequest) => void) => void;
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. */
  onTermination: () => void;
}
