import { nanoid } from '@reduxjs/toolkit';
import { toByteArray } from 'base64-js';
import { useCallback, useState, type ReactNode } from 'react';

import { ViewCaptureContext } from '@/hooks/useViewCapture';
import type { ViewNode } from '@/types/view';

import OffscreenCapture from './OffscreenCapture';

interface CaptureRequest {
  id: string;
  node: ViewNode;
  resolve: (png: Promise<string>) => void;
}

/** Captures views for `useViewCapture`, one at a time and independently of navigation. */
export default function ViewCaptureProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<CaptureRequest[]>([]);

  const captureView = useCallback(async (node: ViewNode) => {
    const id = nanoid();
    const png = await new Promise<string>((resolve) => {
      setQueue((requests) => [...requests, { id, node, resolve }]);
    }).finally(() => setQueue((requests) => requests.slice(1)));
    return toByteArray(png);
  }, []);

  const request = queue.at(0);
  return (
    <ViewCaptureContext value={captureView}>
      {children}
      {request && (
        <OffscreenCapture key={request.id} node={request.node} onCapture={request.resolve} />
      )}
    </ViewCaptureContext>
  );
}
