import { useCallback, useMemo } from 'react';

import { renderStrip } from '@/raster/renderStrip';
import type { StripDocument } from '@/types/strip';

import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Renders `document` whenever its content changes. `render` must be a stable reference. */
export function useStripBitmaps(document: StripDocument | null | undefined, render = renderStrip) {
  const { raster } = useServices();
  const documentJson = useMemo(() => JSON.stringify(document ?? { blocks: [] }), [document]);
  return useAsyncValue(
    useCallback(
      (signal) => render(raster, JSON.parse(documentJson) as StripDocument, { signal }),
      [raster, documentJson, render],
    ),
  );
}
