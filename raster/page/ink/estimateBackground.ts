import type { BlendMode, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { RenderScope } from '../../renderScope';
import { createImagePaint, createRgbaImage } from '../imagePaint';
import { findFilledAreas, replaceWithPaper } from './filledAreas';

/** Their partial sums cover -5 to 5. Dark areas under 11 pixels wide are therefore ink. */
const WINDOW_SHIFTS = [1, -2, 4, -3];

export interface Background {
  /** The paper without its ink, at a reduced size. */
  image: SkImage;
  hasFilledAreas: boolean;
}

/** Dilates or erodes by shifted copies, which is several times faster than the CPU image filters. */
function blendWindow(scope: RenderScope, surface: SkSurface, blendMode: BlendMode): void {
  const canvas = surface.getCanvas();
  const paint = scope.trackObject(scope.skia.Paint());
  paint.setBlendMode(blendMode);
  for (const shift of WINDOW_SHIFTS) {
    canvas.drawImage(scope.trackObject(surface.makeImageSnapshot()), shift, 0, paint);
    canvas.drawImage(scope.trackObject(surface.makeImageSnapshot()), 0, shift, paint);
  }
}

/** Estimates the paper by a morphological closing, which unlike a blur follows a hard shadow's edge. */
export function estimateBackground(scope: RenderScope, page: SkImage, scale: number): Background {
  const width = Math.ceil(page.width() * scale);
  const height = Math.ceil(page.height() * scale);
  const surface = scope.trackObject(scope.createSurface(width, height));
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawPaint(createImagePaint(scope, page, scale));
  canvas.restore();
  blendWindow(scope, surface, scope.enums.BlendMode.Lighten);
  blendWindow(scope, surface, scope.enums.BlendMode.Darken);

  const luma = { width, height, pixels: scope.readGrayPixels(surface) };
  const rgba = scope.readRgbaPixels(surface);
  const filledAreas = findFilledAreas(luma);
  replaceWithPaper(rgba, luma, filledAreas);
  return { image: createRgbaImage(scope, rgba, width), hasFilledAreas: filledAreas.length > 0 };
}
