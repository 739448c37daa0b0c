import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { renderDocuments } from '@/raster/renderDocuments';
import type { MonoBitmap } from '@/types/bitmap';
import type { StripDocument } from '@/types/strip';

/** Renders every document on demand. `progress` is null when idle; unmounting cancels. */
export function useRenderAll(documents: StripDocument[]) {
  const { raster } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function renderAll(): Promise<MonoBitmap[]> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      return await renderDocuments(raster, documents, { signal, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  return { renderAll, cancelRendering: () => controllerRef.current?.abort(), progress };
}
