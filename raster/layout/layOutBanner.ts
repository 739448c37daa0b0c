import type { BannerBlock } from '@/types/strip';

import type { RenderScope } from '../renderScope';
import { typesetText, UNBOUNDED_WIDTH, type TypesetText } from '../text/typesetText';
import { createLayout, paintAt, type Layout } from './layout';

const SAMPLE_SIZE = 96;
const SAMPLE_SURFACE_WIDTH = 1024;
/** Keeps text with little ink, such as a dash, from growing without bound. */
const MAX_SIZE = 480;

/** Finds the rows that hold ink, by overprinting the whole line on one small surface. */
function measureInkRows(scope: RenderScope, text: TypesetText): { top: number; bottom: number } {
  const surface = scope.trackObject(scope.createSurface(SAMPLE_SURFACE_WIDTH, text.height));
  const canvas = surface.getCanvas();
  canvas.clear(scope.skia.Color('white'));
  for (let x = 0; x < text.paragraph.getLongestLine(); x += SAMPLE_SURFACE_WIDTH) {
    paintAt(canvas, -x, 0, text.paintContent);
  }
  const inkFlags = scope.readGrayPixels(surface).map((luma) => Number(luma < 224));
  return {
    top: Math.floor(inkFlags.indexOf(1) / SAMPLE_SURFACE_WIDTH),
    bottom: Math.floor(inkFlags.lastIndexOf(1) / SAMPLE_SURFACE_WIDTH) + 1,
  };
}

export async function layOutBanner(
  scope: RenderScope,
  block: BannerBlock,
  width: number,
): Promise<Layout> {
  const line = block.text.trim().replace(/\s*\n\s*/g, ' ');
  const text = await typesetText(
    scope,
    { ...block, text: line, size: SAMPLE_SIZE },
    UNBOUNDED_WIDTH,
  );
  const { top, bottom } = measureInkRows(scope, text);
  const scale = Math.min(width / (bottom - top), MAX_SIZE / SAMPLE_SIZE);

  const layout = createLayout(Math.max(0, text.paragraph.getLongestLine()) * scale, (canvas) => {
    canvas.translate(width / 2, 0);
    canvas.rotate(90, 0, 0);
    canvas.scale(scale, scale);
    paintAt(canvas, 0, -(top + bottom) / 2, text.paintContent);
  });
  const splitRows = Array.from({ length: line.length }, (_, index) =>
    text.paragraph.getRectsForRange(index, line.length).slice(0, 1),
  ).flatMap((rects) => rects.map(({ x }) => Math.round(x * scale)));
  return { ...layout, splitRows };
}
