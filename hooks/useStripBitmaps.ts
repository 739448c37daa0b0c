import { useCallback, useMemo } from 'react';

import type { RasterContext } from '@/raster/rasterContext';
import { renderStrip, type RenderOptions } from '@/raster/renderStrip';
import type { MonoBitmap } from '@/types/bitmap';
import type { StripDocument } from '@/types/strip';

import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

const EMPTY_DOCUMENT: StripDocument = { blocks: [] };

/** Renders serializable `input` whenever its value changes. `render` must be a stable reference. */
export function useRenderedBitmaps<Input extends object>(
  input: Input,
  render: (context: RasterContext, input: Input, options: RenderOptions) => Promise<MonoBitmap[]>,
) {
  const { raster } = useServices();
  const inputJson = useMemo(() => JSON.stringify(input), [input]);
  return useAsyncValue(
    useCallback(
      (signal) => render(raster, JSON.parse(inputJson) as Input, { signal }),
      [raster, inputJson, render],
    ),
  );
}

/** Renders `document` whenever its content changes. */
export function useStripBitmaps(document: StripDocument | null | undefined, render = renderStrip) {
  return useRenderedBitmaps(document ?? EMPTY_DOCUMENT, render);
}
