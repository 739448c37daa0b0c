import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { MonoBitmap } from '@/types/bitmap';
import { memoizeFunction } from '@/utils/memoizeFunction';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createBitmap, sliceBitmap } from '../bitmap';
import { createSkiaImage } from '../grayImage';
import { toSkiaMatrix } from '../matrix';
import type { RenderScope } from '../renderScope';
import type { PageAnalysis } from './analysis/analyzePage';
import { binarizeInk } from './binarizeInk';
import { toRect } from './bounds';
import { createImagePaint } from './imagePaint';
import type { Placement, StripLayout } from './layout/placement';

const BAND_ROW_COUNT = 512;
/** A digital page has no noise, so a lower threshold can keep its hairlines. */
const DIGITAL_INK_FACTOR = 0.75;

/** Draws parts of `inkImage`, in which ink is light and paper is black. */
export function drawPlacements(
  scope: RenderScope,
  canvas: SkCanvas,
  inkImage: SkImage,
  skew: number,
  placements: Placement[],
): void {
  const { enums } = scope;
  const getPaint = memoizeFunction((scale: number) => {
    const paint = createImagePaint(scope, inkImage, scale);
    paint.setBlendMode(enums.BlendMode.Lighten);
    return paint;
  });
  for (const { sources, matrix, scale } of placements) {
    for (const source of sources) {
      canvas.save();
      canvas.concat(toSkiaMatrix(matrix));

      canvas.clipRect(toRect(source), enums.ClipOp.Intersect, false);
      canvas.rotate((-skew * 180) / Math.PI, 0, 0);
      canvas.drawPaint(getPaint(scale));
      canvas.restore();
    }
  }
}

/** Renders `layout` in bands, so that its pixel buffers stay small. */
export async function drawLayout(
  scope: RenderScope,
  page: PageAnalysis,
  layout: StripLayout,
): Promise<MonoBitmap> {
  const bitmap = createBitmap(layout.rowCount);
  const inkLevel = page.inkLevel * (page.traits.isDigital ? DIGITAL_INK_FACTOR : 1);
  const inkImage = scope.trackObject(createSkiaImage(scope, page.ink));
  const surface = scope.trackObject(
    scope.createSurface(STRIP_WIDTH_DOTS, Math.min(layout.rowCount, BAND_ROW_COUNT) + 2),
  );
  const canvas = surface.getCanvas();
  for (let startRow = 0; startRow < layout.rowCount; startRow += BAND_ROW_COUNT) {
    const endRow = startRow + BAND_ROW_COUNT;
    const placements = layout.placements.filter(
      (placement) => placement.endRow >= startRow && placement.startRow <= endRow,
    );
    canvas.clear(scope.skia.Color('black'));
    canvas.save();
    canvas.translate(0, 1 - startRow);
    drawPlacements(scope, canvas, inkImage, page.skew, placements);
    canvas.restore();
    const band = sliceBitmap(bitmap, startRow, endRow);
    binarizeInk(scope.readGrayPixels(surface), band.bytes, inkLevel, page.traits.hasFilledAreas);
    await scope.yieldIfDue();
  }

  return bitmap;
}
