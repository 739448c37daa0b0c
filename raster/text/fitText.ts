import type { SkPaint } from '@shopify/react-native-skia';

import type { TextShape } from '@/types/shape';
import { findFirstInteger } from '@/utils/findFirstInteger';

import { paintAt, type Painter } from '../layout/layout';
import { createFillPaint, createStrokePaint } from '../paint';
import type { RenderScope } from '../renderScope';
import { DEFAULT_TEXT_SIZE } from './textSpans';
import { typesetText, type TypesetText } from './typesetText';

const LINE_HEIGHT = 1.15;
const OUTLINE_WIDTH = 1.5;
/** The visual centre of Chinese characters, capitals and digits, in em above the baseline. */
const CENTER_HEIGHT_EM = 0.37;

type SizedTextShape = TextShape & { size: number };

/** Returns the box as the text sees it: `width` runs along its lines. */
function getTextBox({ width, height, isSideways }: TextShape) {
  return isSideways ? { width: height, height: width } : { width, height };
}

function resizeShape(shape: SizedTextShape, size: number): SizedTextShape {
  if (typeof shape.text === 'string') return { ...shape, size };
  const scale = size / shape.size;
  return {
    ...shape,
    size,
    text: shape.text.map((run) => ({ ...run, size: (run.size ?? shape.size) * scale })),
  };
}

function typesetShape(
  scope: RenderScope,
  shape: TextShape,
  inkPaint?: SkPaint,
): Promise<TypesetText> {
  const lineHeight = shape.lineHeight ?? LINE_HEIGHT;
  return typesetText(scope, { ...shape, lineHeight }, getTextBox(shape).width, inkPaint);
}

function fitsBox(shape: SizedTextShape, { paragraph, height }: TypesetText): boolean {
  const box = getTextBox(shape);
  // A line that fills the box exactly can measure a fraction of a dot wider.
  if (height > box.height || Math.round(paragraph.getLongestLine()) > box.width) return false;
  if (!shape.isWrapped) return paragraph.getMaxIntrinsicWidth() <= box.width;
  // A word is broken only if it does not fit on a line at the default size.
  return shape.size <= DEFAULT_TEXT_SIZE || paragraph.getMinIntrinsicWidth() <= box.width;
}

export async function fitsWithoutShrinking(
  scope: RenderScope,
  shape: SizedTextShape,
): Promise<boolean> {
  await scope.yieldIfDue();
  return fitsBox(shape, await typesetShape(scope, shape));
}

async function shrinkToFit(scope: RenderScope, shape: SizedTextShape): Promise<SizedTextShape> {
  const overflowsAt = async (size: number) =>
    !(await fitsWithoutShrinking(scope, resizeShape(shape, size)));
  const overflowingSize = await findFirstInteger(2, Math.floor(shape.size), overflowsAt);
  return resizeShape(shape, (overflowingSize ?? Math.ceil(shape.size)) - 1);
}

/** Returns a painter of a text shape at the largest size that fits its box. */
export async function createTextShapePainter(
  scope: RenderScope,
  textShape: TextShape,
): Promise<Painter> {
  const { ink, isSideways, x, y, width } = textShape;
  const inkPaint =
    ink === 'outline'
      ? createStrokePaint(scope, 'black', OUTLINE_WIDTH)
      : ink && createFillPaint(scope, ink);

  let shape = { ...textShape, size: textShape.size ?? DEFAULT_TEXT_SIZE };
  let text = await typesetShape(scope, shape, inkPaint);
  if (!fitsBox(shape, text)) {
    shape = await shrinkToFit(scope, shape);
    text = await typesetShape(scope, shape, inkPaint);
  }

  const baselines = text.paragraph.getLineMetrics().map(({ baseline }) => baseline);
  const middleBaseline = ((baselines.at(0) ?? 0) + (baselines.at(-1) ?? 0)) / 2;
  const top = getTextBox(shape).height / 2 + CENTER_HEIGHT_EM * shape.size - middleBaseline;
  const paintCentered: Painter = (canvas) => {
    if (isSideways) canvas.rotate(90, 0, 0);
    paintAt(canvas, 0, Math.round(top), text.paintContent);
  };
  return (canvas) =>
    paintAt(canvas, Math.round(isSideways ? x + width : x), Math.round(y), paintCentered);
}
