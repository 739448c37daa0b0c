import type { RasterContext } from '../rasterContext';
import type { RenderScope } from '../renderScope';
import { drawLayout } from './drawLayout';
import { layOutPage, selectLayout } from './layout/layOutPage';
import { loadPage } from './pipeline';

import type { MonoBitmap } from '@/types/bitmap';
import type { PageLayout, PageSettings } from '@/types/page';
import type { CropRect } from '@/types/photo';

export { encodeRecognitionPng } from './encodeRecognitionPng';

export interface PageStrip {
  bitmap: MonoBitmap;
  /** The rows between lines and figures, before which a job may end. */
  splitRowIndexes: number[];
}

export interface PageSummary {
  /** The layout in the settings, with `auto` resolved. */
  layout: PageLayout;
  isBlank: boolean;
  hasRedInk: boolean;
}

/** Analyzes a page without drawing it. Rejects with `UnreadableImageError`, as all of these do. */
export async function inspectPage(
  context: RasterContext,
  uri: string,
  settings: PageSettings,
): Promise<PageSummary> {
  const { analyze, penGains } = await loadPage(context, uri, settings.crop);
  const page = await analyze(settings);
  return {
    layout: settings.layout === 'auto' ? selectLayout(page) : settings.layout,
    isBlank: page.elements.length === 0,
    hasRedInk: penGains.red > 0,
  };
}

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
