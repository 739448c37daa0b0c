import { toByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { captureRef } from 'react-native-view-shot';

import type { WebPageViewProps } from '@/services/types';

async function captureViewport(frameWindow: Window): Promise<Uint8Array> {
  const { document: page, scrollX, scrollY, innerWidth, innerHeight } = frameWindow;
  const image = new Image();
  image.src = await captureRef({ current: page.documentElement }, { result: 'data-uri' });
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = innerWidth * devicePixelRatio;
  canvas.height = innerHeight * devicePixelRatio;
  canvas
    .getContext('2d')
    ?.drawImage(image, -scrollX * devicePixelRatio, -scrollY * devicePixelRatio);
  return toByteArray(canvas.toDataURL().split(',')[1]);
}

/**
 * A browser cannot read the pixels of another origin's frame, so this stand-in downloads the HTML
 * and shows it without scripts. It opens only pages that allow cross-origin requests.
 */
export default function BrowserWebPageView({ url, ref, onProgress, onError }: WebPageViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();

  const handleResponse = useEffectEvent(async (response: Response) => {
    onProgress(0.5);
    if (response.ok) setHtml(`<base href="${encodeURI(response.url)}">${await response.text()}`);
    else onError(response.status);
  });
  const handleNetworkError = useEffectEvent(() => onError());

  useEffect(() => {
    const controller = new AbortController();
    fetch(url, { signal: controller.signal })
      .then((response) => handleResponse(response))
      .catch(() => {
        if (!controller.signal.aborted) handleNetworkError();
      });
    return () => controller.abort();
  }, [url]);

  useImperativeHandle(ref, () => ({
    captureVisibleContent() {
      const frameWindow = frameRef.current?.contentWindow;
      if (!frameWindow) throw new Error(`The page at url ${url} has not loaded`);
      return captureViewport(frameWindow);
    },
  }));

  if (html === undefined) return null;
  return (
    <iframe
      ref={frameRef}
      title={url}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
