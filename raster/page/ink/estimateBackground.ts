import type { BlendMode, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { GrayImage } from '../../grayImage';
import type { RenderScope } from '../../renderScope';
import type { Component } from '../analysis/findComponents';
import { type Bounds, padBounds, toRect } from '../bounds';
import { createImagePaint, createRgbaImage } from '../imagePaint';
import { findFilledAreas, findPanels, isTextBackdrop, replaceWithPaper } from './filledAreas';
import type { Exposure } from './measureExposure';

/** Their partial sums cover -5 to 5. Dark areas under 11 pixels wide are therefore ink. */
const WINDOW_SHIFTS = [1, -2, 4, -3];
const OPAQUE_WHITE = 0xffffffff;

export interface Background {
  /** The paper without its ink, at a reduced size. */
  image: SkImage;
  /** Every pixel of `image` is pure white, as on most document and web pages. */
  isWhite: boolean;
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

function readLuma(scope: RenderScope, surface: SkSurface): GrayImage {
  return {
    width: surface.width(),
    height: surface.height(),
    pixels: scope.readGrayPixels(surface),
  };
}

function paintPaper(
  scope: RenderScope,
  surface: SkSurface,
  areas: Bounds[],
  paperLevel: number,
): void {
  const paint = scope.trackObject(scope.skia.Paint());
  paint.setColor(scope.skia.Color(`rgb(${paperLevel}, ${paperLevel}, ${paperLevel})`));
  for (const area of areas) surface.getCanvas().drawRect(toRect(padBounds(area, 1)), paint);
}

/** Estimates the paper by a morphological closing, which unlike a blur follows a hard shadow's edge. */
export function estimateBackground(
  scope: RenderScope,
  page: SkImage,
  scale: number,
  { isDigital, paperLevel }: Exposure,
): Background {
  const width = Math.ceil(page.width() * scale);
  const height = Math.ceil(page.height() * scale);
  const surface = scope.trackObject(scope.createSurface(width, height));
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawPaint(createImagePaint(scope, page, scale));
  canvas.restore();
  const thumbnail = readLuma(scope, surface);
  blendWindow(scope, surface, scope.enums.BlendMode.Lighten);
  blendWindow(scope, surface, scope.enums.BlendMode.Darken);

  const closedLuma = readLuma(scope, surface);
  const isContent = (area: Component) => !isTextBackdrop(area, closedLuma, thumbnail);
  const panels = isDigital ? findPanels(closedLuma, paperLevel).filter(isContent) : [];
  paintPaper(scope, surface, panels, paperLevel);

  const luma = readLuma(scope, surface);
  const rgba = scope.readRgbaPixels(surface);
  const filledAreas = findFilledAreas(luma).filter(isContent);
  replaceWithPaper(rgba, luma, filledAreas);
  const colors = new Uint32Array(rgba.buffer, rgba.byteOffset, width * height);
  return {
    image: createRgbaImage(scope, rgba, width),
    isWhite: colors.every((color) => color === OPAQUE_WHITE),
    hasFilledAreas: panels.length + filledAreas.length > 0,
  };
}
