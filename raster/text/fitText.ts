import { paintAt, type Painter } from '../layout/layout';
import { createFillPaint, createStrokePaint } from '../paint';
import type { RasterContext } from '../rasterContext';
import { runInRenderScope, type RenderScope } from '../renderScope';
import { DEFAULT_TEXT_SIZE } from './textSpans';
import { typesetText, type TypesetText } from './typesetText';

import type { TextShape } from '@/types/shape';
import type { StyledText } from '@/types/styledText';

const LINE_HEIGHT = 1.15;
const OUTLINE_WIDTH = 1.5;
/** The visual centre of Chinese characters, capitals and digits, in em above the baseline. */
const CENTER_HEIGHT_EM = 0.37;

function resizeText(shape: TextShape, size: number): StyledText {
  const scale = size / (shape.size ?? DEFAULT_TEXT_SIZE);
  const text =
    typeof shape.text === 'string'
      ? shape.text
      : shape.text.map((run) => ({ ...run, size: run.size ? run.size * scale : size }));
  return { ...shape, text, size, lineHeight: shape.lineHeight ?? LINE_HEIGHT };
}

function hasValidLineBreaks(shape: TextShape, { paragraph }: TypesetText, size: number): boolean {
  const width = paragraph.getMaxWidth();
  if (!shape.isWrapped) return paragraph.getMaxIntrinsicWidth() <= width;
  // A word is broken only if it does not fit on a line at the default size.
  return size <= DEFAULT_TEXT_SIZE || paragraph.getMinIntrinsicWidth() <= width;
}

/** Typesets a text shape at the largest whole size that fits its box. */
export async function fitText(
  scope: RenderScope,
  shape: TextShape,
): Promise<{ size: number; paint: Painter }> {
  const { ink, isSideways } = shape;
  const [width, height] = isSideways ? [shape.height, shape.width] : [shape.width, shape.height];
  const inkPaint =
    ink === 'outline'
      ? createStrokePaint(scope, 'black', OUTLINE_WIDTH)
      : ink && createFillPaint(scope, ink);
  const typesetAt = (size: number) => typesetText(scope, resizeText(shape, size), width, inkPaint);
  const fitsBox = (text: TypesetText, size: number) =>
    text.height <= height && hasValidLineBreaks(shape, text, size);

  let size = shape.size ?? DEFAULT_TEXT_SIZE;
  let text = await typesetAt(size);
  if (!fitsBox(text, size)) {
    let overflowingSize = size;
    for (size = 1; overflowingSize - size > 1;) {
      await scope.yieldIfDue();
      const candidateSize = Math.round((size + overflowingSize) / 2);
      if (fitsBox(await typesetAt(candidateSize), candidateSize)) size = candidateSize;
      else overflowingSize = candidateSize;
    }
    text = await typesetAt(size);
  }

  const baselines = text.paragraph.getLineMetrics().map(({ baseline }) => baseline);
  const center = ((baselines.at(0) ?? 0) + (baselines.at(-1) ?? 0)) / 2 - CENTER_HEIGHT_EM * size;
  const paintCentered: Painter = (canvas) => {
    if (isSideways) canvas.rotate(90, 0, 0);
    paintAt(canvas, 0, Math.round(height / 2 - center), text.paint);
  };
  const originX = isSideways ? shape.x + shape.width : shape.x;
  return {
    size,
    paint: (canvas) => paintAt(canvas, Math.round(originX), Math.round(shape.y), paintCentered),
  };
}

/** Returns the size in dots at which a text shape prints. */
export function measureFittedSize(
  context: RasterContext,
  shape: TextShape,
  signal?: AbortSignal,
): Promise<number> {
  return runInRenderScope(context, async (scope) => (await fitText(scope, shape)).size, signal);
}
