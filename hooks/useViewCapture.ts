import { Mutex } from 'async-mutex';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { RenderOptions } from '@/raster/renderStrip';
import type { FileStore } from '@/services/types';
import type { PictureBlock, StripBlock, StripDocument } from '@/types/strip';
import type { CapturableBlock, ViewNode } from '@/types/view';
import { AppError } from '@/utils/errors';
import { memoizeFunction } from '@/utils/memoizeFunction';
import { CONTENT_WIDTH_DOTS, STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Returns a PNG that is 384 pixels wide, including the side margins. */
type CaptureView = (node: ViewNode) => Promise<Uint8Array>;

export const ViewCaptureContext = createContext<CaptureView | null>(null);

const CACHED_CAPTURE_COUNT = 200;

/** Removes a capture's side margins, which the document adds again. */
const CONTENT_CROP = {
  x: STRIP_MARGIN_DOTS / STRIP_WIDTH_DOTS,
  y: 0,
  width: CONTENT_WIDTH_DOTS / STRIP_WIDTH_DOTS,
  height: 1,
};

/** Returns a function that replaces each view block with its picture, reusing earlier captures. */
export function createDocumentCapturer(captureView: CaptureView, fileStore: FileStore) {
  // Superseded calls wait here, and so are aborted before they start a capture.
  const mutex = new Mutex();
  const capturePicture = memoizeFunction(async (nodeJson: string): Promise<PictureBlock> => {
    const png = await captureView(JSON.parse(nodeJson) as ViewNode);
    const uri = await fileStore.writeTemporaryFile(png, 'png');
    return { type: 'image', binarizationMode: 'threshold', uri, crop: CONTENT_CROP };
  }, CACHED_CAPTURE_COUNT);

  return (
    blocks: CapturableBlock[],
    { signal, onProgress }: RenderOptions = {},
  ): Promise<StripDocument> =>
    mutex.runExclusive(async () => {
      const stripBlocks: StripBlock[] = [];
      for (const block of blocks) {
        if (signal?.aborted) throw new AppError('cancelled', 'The view capture was aborted');
        stripBlocks.push(
          block.type === 'view' ? await capturePicture(JSON.stringify(block.node)) : block,
        );
        onProgress?.(stripBlocks.length / blocks.length);
      }
      return { blocks: stripBlocks };
    });
}

/** Returns `captureDocument(blocks, options?)`. Its cache lasts as long as the component. */
export function useViewCapture() {
  const captureView = useContext(ViewCaptureContext);
  const { fileStore } = useServices();
  if (captureView === null)
    throw new Error('useViewCapture was called outside ViewCaptureProvider');
  return useMemo(() => createDocumentCapturer(captureView, fileStore), [captureView, fileStore]);
}

/**
 * Captures memoized `blocks` whenever they change. `document` lags behind while a capture runs, so
 * print the result of `captureCurrentDocument`, which is cancelled when the component unmounts.
 */
export function useCapturedDocument(blocks: CapturableBlock[]) {
  const captureDocument = useViewCapture();
  const [progress, setProgress] = useState(0);
  const unmountSignalRef = useRef<AbortSignal>(undefined);
  const { value, error, isLoading, reloadValue } = useAsyncValue(
    useCallback(
      (signal) => captureDocument(blocks, { signal, onProgress: setProgress }),
      [captureDocument, blocks],
    ),
  );

  useEffect(() => {
    const controller = new AbortController();
    unmountSignalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  return {
    document: value,
    error,
    isCapturing: isLoading,
    retryCapture: reloadValue,
    progress,
    captureCurrentDocument: () => captureDocument(blocks, { signal: unmountSignalRef.current }),
  };
}
