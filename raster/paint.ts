import type { SkImage, SkPaint, SkPath } from '@shopify/react-native-skia';

import type { Ink } from '@/types/shape';

import { createSkiaImage } from './grayImage';
import type { RenderScope } from './renderScope';

/** The black dots of each 4 × 4 tile, as row-major indexes. */
const HALFTONE_DOTS = { halftone: [0, 2, 8, 10], lightHalftone: [0, 10] };

function createHalftoneTile(scope: RenderScope, blackIndexes: number[]): SkImage {
  const pixels = new Uint8Array(16).map((_, index) => (blackIndexes.includes(index) ? 0 : 255));
  return scope.trackObject(createSkiaImage(scope, { width: 4, height: 4, pixels }));
}

export function createFillPaint(scope: RenderScope, ink: Ink): SkPaint {
  const { skia, enums, trackObject } = scope;
  const paint = trackObject(skia.Paint());
  if (ink === 'black' || ink === 'white') {
    paint.setColor(skia.Color(ink));
  } else {
    const { Repeat } = enums.TileMode;
    const tile = createHalftoneTile(scope, HALFTONE_DOTS[ink]);
    paint.setShader(
      trackObject(
        tile.makeShaderOptions(Repeat, Repeat, enums.FilterMode.Nearest, enums.MipmapMode.None),
      ),
    );
  }
  return paint;
}

export function createStrokePaint(
  scope: RenderScope,
  ink: Ink,
  width: number,
  dash?: number[],
): SkPaint {
  const paint = createFillPaint(scope, ink);
  paint.setStyle(scope.enums.PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  // Keeps right angles square and bevels sharp ones. Native Skia truncates this to an integer.
  paint.setStrokeMiter(2);
  if (dash) paint.setPathEffect(scope.trackObject(scope.skia.PathEffect.MakeDash(dash, 0)));
  return paint;
}

export function parsePath({ skia, trackObject }: RenderScope, data: string): SkPath {
  const path = skia.Path.MakeFromSVGString(data);
  if (!path) throw new Error(`Invalid SVG path data: ${data.slice(0, 80)}`);
  return trackObject(path);
}
