import type { MonoBitmap } from '@/types/bitmap';
import type { StripBlock, StripDocument } from '@/types/strip';
import {
  BYTES_PER_ROW,
  MAX_JOB_ROW_COUNT,
  STRIP_MARGIN_DOTS,
  STRIP_WIDTH_DOTS,
} from '@/utils/stripGeometry';

import { createBinarizer } from './binarize';
import { createBitmap, sliceBitmap } from './bitmap';
import { splitLayout, stackLayouts, type Layout, type Section } from './layout/layout';
import { layOutBlocks } from './layout/layOutBlocks';
import type { RasterContext } from './rasterContext';
import { runInRenderScope, type RenderScope } from './renderScope';

/** Bounds the pixel buffers of a render, whatever the strip's length. */
const BAND_ROW_COUNT = 512;

export interface RenderOptions {
  signal?: AbortSignal;
  /** Receives the finished fraction of the document. */
  onProgress?: (fraction: number) => void;
}

async function renderSection(
  scope: RenderScope,
  section: Section,
  margin: number,
  output: MonoBitmap,
  onProgress: RenderOptions['onProgress'],
): Promise<void> {
  if ('bitmap' in section) {
    output.bytes.set(section.bitmap.bytes, section.top * BYTES_PER_ROW);
    return;
  }
  const binarize = createBinarizer(section.ditherStyle);
  const sectionEnd = section.top + section.height;
  for (let startRow = section.top; startRow < sectionEnd; startRow += BAND_ROW_COUNT) {
    await scope.yieldIfDue();
    const endRow = Math.min(startRow + BAND_ROW_COUNT, sectionEnd);
    const surface = scope.createSurface(STRIP_WIDTH_DOTS, endRow - startRow);
    try {
      const canvas = surface.getCanvas();
      canvas.clear(scope.skia.Color('white'));
      canvas.translate(margin, section.top - startRow);
      section.paintContent(canvas);
      binarize(scope.readGrayPixels(surface), sliceBitmap(output, startRow, endRow).bytes);
    } finally {
      surface.dispose();
    }
    onProgress?.(endRow / output.rowCount);
  }
}

async function renderLayout(
  scope: RenderScope,
  layout: Layout,
  margin: number,
  onProgress?: RenderOptions['onProgress'],
): Promise<MonoBitmap> {
  const bitmap = createBitmap(layout.height);
  for (const section of layout.sections) {
    await renderSection(scope, section, margin, bitmap, onProgress);
  }
  return bitmap;
}

/**
 * Returns the layout of `block` as finished bits, and disposes its Skia objects. Native Skia reports
 * each live paragraph and shader to Hermes as 1 MB, and Hermes aborts the app at 3 GB.
 */
function renderBlock(
  { parent, yieldIfDue }: RenderScope,
  block: StripBlock,
  margin: number,
  onProgress: RenderOptions['onProgress'],
): Promise<Layout> {
  return runInRenderScope(parent, async (blockScope) => {
    const scope = { ...blockScope, yieldIfDue };
    const layout = await layOutBlocks(scope, [block], STRIP_WIDTH_DOTS - 2 * margin);
    const bitmap = await renderLayout(scope, layout, margin, onProgress);
    return { ...layout, sections: [{ top: 0, height: layout.height, bitmap }] };
  });
}

function addVerticalMargins(content: MonoBitmap, margin: number): MonoBitmap {
  const bitmap = createBitmap(content.rowCount + 2 * margin);
  bitmap.bytes.set(content.bytes, margin * BYTES_PER_ROW);
  return bitmap;
}

/** Renders a document as one bitmap per job: none if it is blank, several beyond 2,000 mm. */
export function renderStrip(
  context: RasterContext,
  { blocks, margin = STRIP_MARGIN_DOTS }: StripDocument,
  { signal, onProgress }: RenderOptions = {},
): Promise<MonoBitmap[]> {
  async function renderJobs(scope: RenderScope): Promise<MonoBitmap[]> {
    const layouts: Layout[] = [];
    for (const [index, block] of blocks.entries()) {
      const reportProgress = (fraction: number) => onProgress?.((index + fraction) / blocks.length);
      layouts.push(await renderBlock(scope, block, margin, reportProgress));
    }
    const layout = stackLayouts(layouts);
    const content = await renderLayout(scope, layout, margin);
    return splitLayout(layout, MAX_JOB_ROW_COUNT - 2 * margin)
      .map(({ startRow, endRow }) => sliceBitmap(content, startRow, endRow))
      .filter(({ bytes }) => bytes.some((byte) => byte !== 0))
      .map((job) => addVerticalMargins(job, margin));
  }
  return runInRenderScope(context, renderJobs, signal);
}
