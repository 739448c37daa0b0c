import { renderStrip } from '@/raster/renderStrip';
import type { MonoBitmap } from '@/types/bitmap';
import type { StripBlock, StripDocument } from '@/types/strip';

import { createNodeRasterContext } from './nodeRasterContext';

/** One context per test file, so that each font is decoded once. */
export const rasterContextPromise = createNodeRasterContext();

export async function renderDocument(document: StripDocument): Promise<MonoBitmap[]> {
  return renderStrip(await rasterContextPromise, document);
}

/** Returns the first job of a document with the default margins. */
export async function renderBlocks(...blocks: StripBlock[]): Promise<MonoBitmap> {
  return (await renderDocument({ blocks }))[0];
}
