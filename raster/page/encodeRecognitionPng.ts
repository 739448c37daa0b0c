import type { PageSettings } from '@/types/page';

import { createSkiaImage } from '../grayImage';
import type { RasterContext } from '../rasterContext';
import { type RenderScope, runInRenderScope } from '../renderScope';
import type { PageAnalysis } from './analysis/analyzePage';
import { getHeight, getWidth } from './bounds';
import { drawPlacements } from './drawLayout';
import { setLinearFilter } from './imagePaint';
import { placeUpright } from './layout/placement';
import { loadPage } from './pipeline';

/** ML Kit gains nothing above 24 pixels a character, and Tesseract is best near 32. */
const CHARACTER_SIZE = 36;
const MAX_SIDE = 2560;
const MIN_SIDE = 480;
const MARGIN = 24;
/** Darkness below this fraction of the ink level is noise or show-through. */
const PAPER_FRACTION = 0.2;

function encodePage(scope: RenderScope, page: PageAnalysis): Uint8Array {
  const { skia, trackObject } = scope;
  const { ink, inkLevel, skew, characterSize, contentBounds, elements } = page;
  const bounds =
    elements.length > 0 ? contentBounds : { left: 0, top: 0, right: ink.width, bottom: ink.height };
  const side = Math.max(getWidth(bounds), getHeight(bounds));
  const scale = Math.min(
    Math.max(CHARACTER_SIZE / characterSize, MIN_SIDE / side),
    MAX_SIDE / side,
    2,
  );
  const surface = trackObject(
    scope.createSurface(
      Math.ceil(getWidth(bounds) * scale) + 2 * MARGIN,
      Math.ceil(getHeight(bounds) * scale) + 2 * MARGIN,
    ),
  );

  const levelsPaint = trackObject(skia.Paint());
  const contrast = 1 / (1 - PAPER_FRACTION);
  setLinearFilter(scope, levelsPaint, (-255 / inkLevel) * contrast, contrast);
  const inkImage = trackObject(createSkiaImage(scope, ink));
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('white'));
  canvas.saveLayer(levelsPaint);
  drawPlacements(scope, canvas, inkImage, skew, [placeUpright(bounds, scale, MARGIN, MARGIN)]);
  canvas.restore();
  return trackObject(surface.makeImageSnapshot()).encodeToBytes(scope.enums.ImageFormat.PNG);
}

/**
 * Encodes the crop as level black text on white, sized for text recognition. It applies the ink
 * switches and eraser strokes of `settings`, and ignores the layout.
 */
export async function encodeRecognitionPng(
  context: RasterContext,
  uri: string,
  settings: PageSettings,
): Promise<Uint8Array> {
  const { analyzeInk } = await loadPage(context, uri, settings.crop);
  const page = await analyzeInk(settings);
  return runInRenderScope(context, (scope) => Promise.resolve(encodePage(scope, page)));
}
