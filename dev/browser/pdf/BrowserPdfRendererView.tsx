import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { RendererGlobals, RendererViewProps } from '@/pdf/rendererProtocol';
import { loadPdfRendererPage } from '@/services/loadPdfRendererPage';

/** Runs the phone's pdf.js page in an iframe. */
export default function BrowserPdfRendererView({ fileUri, onLoad, onMessage }: RendererViewProps) {
  const { value: pageUri } = useAsyncValue(loadPdfRendererPage);

  function handleLoad(frame: HTMLIFrameElement) {
    const globals = frame.contentWindow as Window & RendererGlobals;
    globals.ReactNativeWebView = { postMessage: onMessage };
    onLoad((request) => globals.handleRequest(request, fileUri));
  }

  if (pageUri === undefined) return null;
  return (
    <iframe
      title="PDF renderer"
      src={pageUri}
      onLoad={(event) => handleLoad(event.currentTarget)}
    />
  );
}
