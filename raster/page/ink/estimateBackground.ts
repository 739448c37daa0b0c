import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import type { RenderScope } from '../../renderScope';
import { findComponents } from '../analysis/findComponents';
import { getHeight, getWidth, padBounds } from '../bounds';
import { createImagePaint } from '../imagePaint';
import { getHistogramQuantile } from '../statistics';

/** Dark areas narrower than twice this many background pixels are ink; wider ones are shadow. */
const CLOSING_RADIUS = 5;
/** How much darker than the paper a filled shape or picture is, in gray levels. */
const MIN_FILL_CONTRAST = 56;

/** Paints filled shapes and pictures out of the background, so that they stay in the page. */
function excludeFilledAreas(scope: RenderScope, surface: SkSurface): void {
  const { skia, trackObject } = scope;
  const width = surface.width();
  const height = surface.height();
  const luma = scope.readGrayPixels(surface);
  const histogram = new Float64Array(256);
  for (let index = 0; index < luma.length; index += 7) histogram[luma[index]]++;
  const paperLevel = getHistogramQuantile(histogram, 0.7);
  const pixels = new Uint8Array(luma.length);
  for (let index = 0; index < luma.length; index++) {
    if (luma[index] < paperLevel) pixels[index] = paperLevel - luma[index];
  }
  const paint = trackObject(skia.Paint());
  paint.setColor(skia.Color(`rgb(${paperLevel}, ${paperLevel}, ${paperLevel})`));
  for (const area of findComponents({ width, height, pixels }, MIN_FILL_CONTRAST)) {
    const mayBeShadow =
      area.left === 0 || area.top === 0 || area.right === width || area.bottom === height;
    if (mayBeShadow) continue;
    const bounds = padBounds(area, 3);
    const rect = skia.XYWHRect(bounds.left, bounds.top, getWidth(bounds), getHeight(bounds));
    surface.getCanvas().drawRect(rect, paint);
  }
}

/**
 * Returns the paper without its ink, scaled by `scale`. A morphological closing, unlike a blur,
 * follows the edge of a hard shadow.
 */
export function estimateBackground(
  scope: RenderScope,
  page: SkImage,
  scale: number,
  isDigital: boolean,
): SkImage {
  const { skia, trackObject } = scope;
  const surface = trackObject(
    scope.createFilterSurface(Math.ceil(page.width() * scale), Math.ceil(page.height() * scale)),
  );
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawPaint(createImagePaint(scope, page, scale));
  canvas.restore();

  const dilation = trackObject(skia.ImageFilter.MakeDilate(CLOSING_RADIUS, CLOSING_RADIUS, null));
  const closing = trackObject(skia.ImageFilter.MakeErode(CLOSING_RADIUS, CLOSING_RADIUS, dilation));
  const closingPaint = createImagePaint(scope, trackObject(surface.makeImageSnapshot()), 1);
  closingPaint.setImageFilter(closing);
  canvas.drawPaint(closingPaint);
  if (isDigital) excludeFilledAreas(scope, surface);
  return trackObject(surface.makeImageSnapshot());
}
