import type { MonoBitmap } from '@/types/bitmap';
import type { PageSettings } from '@/types/page';
import type { CropRect } from '@/types/photo';

import { memoizeByContext } from '../cache';
import type { RasterContext } from '../rasterContext';
import { type RenderScope, runInRenderScope } from '../renderScope';
import { drawLayout } from './drawLayout';
import { layOutPage, selectLayout } from './layout/layOutPage';
import { loadPage } from './pipeline';

export { encodeRecognitionPng } from './encodeRecognitionPng';

/** The pages of the longest document. A dense A4 page is about 250 kB of bits. */
const CACHED_PAGE_COUNT = 50;

interface PageRequest {
  uri: string;
  settings: PageSettings;
}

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

async function drawPage(scope: RenderScope, { uri, settings }: PageRequest): Promise<PageStrip[]> {
  const { analyzeInk } = await loadPage(scope.parent, uri, settings.crop);
  const page = await analyzeInk(settings);
  if (page.elements.length === 0) return [];
  const pageLayout = settings.layout === 'auto' ? selectLayout(page) : settings.layout;
  const strips: PageStrip[] = [];
  for (const layout of layOutPage(page, pageLayout, settings.stripCount)) {
    const bitmap = await drawLayout(scope, page, layout);
    strips.push({ bitmap, splitRowIndexes: layout.splitRowIndexes });
  }
  return strips;
}

/** Renders share these strips, so each page has its own scope, which no render can abort. */
const renderCachedPage = memoizeByContext(
  (context, request: PageRequest) => runInRenderScope(context, (scope) => drawPage(scope, request)),
  CACHED_PAGE_COUNT,
);

/**
 * Returns one strip, `stripCount` strips for the `strips` layout, or none for a blank page. Recent
 * results are cached, so that changing a strip of several pages cleans up only the new ones.
 */
export function renderPage(
  context: RasterContext,
  uri: string,
  settings: PageSettings,
): Promise<PageStrip[]> {
  return renderCachedPage(context, { uri, settings });
}
