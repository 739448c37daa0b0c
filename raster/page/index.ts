import type { MonoBitmap } from '@/types/bitmap';
import type { PageSettings } from '@/types/page';
import type { CropRect } from '@/types/photo';

import type { RasterContext } from '../rasterContext';
import type { RenderScope } from '../renderScope';
import { drawLayout } from './drawLayout';
import { layOutPage, selectLayout } from './layout/layOutPage';
import { loadPage } from './pipeline';

export { encodeRecognitionPng } from './encodeRecognitionPng';

export interface PageStrip {
  bitmap: MonoBitmap;
  /** The rows between lines and figures, before which a job may end. */
  splitRowIndexes: number[];
}

/** Rejects with `UnreadableImageError`, as every function of this module does. */
export async function detectRedInk(
  context: RasterContext,
  uri: string,
  crop: CropRect,
): Promise<boolean> {
  const { penGains } = await loadPage(context, uri, crop);
  return penGains.red > 0;
}

/** Returns one strip, `stripCount` strips for the `strips` layout, or none for a blank page. */
export async function renderPage(
  scope: RenderScope,
  uri: string,
  settings: PageSettings,
): Promise<PageStrip[]> {
  const { analyze } = await loadPage(scope.parent, uri, settings.crop);
  const page = await analyze(settings);
  if (page.elements.length === 0) return [];
  const pageLayout = settings.layout === 'auto' ? selectLayout(page) : settings.layout;
  const strips: PageStrip[] = [];
  for (const layout of layOutPage(page, pageLayout, settings.stripCount)) {
    const bitmap = await drawLayout(scope, page, layout);
    strips.push({ bitmap, splitRowIndexes: layout.splitRowIndexes });
  }
  return strips;
}
