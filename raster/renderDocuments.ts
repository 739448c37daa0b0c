import type { MonoBitmap } from '@/types/bitmap';
import type { StripDocument } from '@/types/strip';
import { AppError } from '@/utils/errors';

import type { RasterContext } from './rasterContext';
import { renderStrip, type RenderOptions } from './renderStrip';

/** Renders the jobs of a print request, one document at a time. Rejects if there are none. */
export async function renderDocuments(
  context: RasterContext,
  documents: StripDocument[],
  { signal, onProgress }: RenderOptions = {},
): Promise<MonoBitmap[]> {
  const bitmaps: MonoBitmap[] = [];
  for (const [index, document] of documents.entries()) {
    const reportProgress = (fraction: number) =>
      onProgress?.((index + fraction) / documents.length);
    reportProgress(0);
    bitmaps.push(...(await renderStrip(context, document, { signal, onProgress: reportProgress })));
  }
  if (bitmaps.length === 0) {
    throw new AppError('nothing_to_print', `All ${documents.length} documents are empty`);
  }
  return bitmaps;
}
