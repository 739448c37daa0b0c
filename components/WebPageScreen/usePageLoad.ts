import { useState } from 'react';

interface PageLoad {
  url: string;
  /** Changes on every load, so that opening the same URL again mounts a new web view. */
  key: number;
  progress: number;
  failure?: { statusCode?: number };
}

/** Tracks the page that the web view shows; `load` is `undefined` while there is none. */
export function usePageLoad() {
  const [load, setLoad] = useState<PageLoad>();

  function updateLoad(changes: Partial<PageLoad>) {
    setLoad((current) => current && { ...current, ...changes });
  }

  return {
    load,
    startLoad: (url: string) => setLoad({ url, key: (load?.key ?? 0) + 1, progress: 0 }),
    cancelLoad: () => setLoad(undefined),
    reportProgress: (progress: number) => updateLoad({ progress }),
    reportFailure: (statusCode?: number) => updateLoad({ failure: { statusCode } }),
  };
}
