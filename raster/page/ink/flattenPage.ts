import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import type { CropRect } from '@/types/photo';

import type { RenderScope } from '../../renderScope';
import { createImagePaint, setLinearFilter } from '../imagePaint';
import { estimateBackground } from './estimateBackground';
import { type Exposure, measureExposure } from './measureExposure';

/** An A4 page at 200 dpi. */
const MAX_PIXEL_COUNT = 4_000_000;
const MAX_WIDTH = 2400;
/** The smallest texture limit among supported GPUs. */
const MAX_HEIGHT = 4096;
const BACKGROUND_WIDTH = 384;
/** The paper level is lowered by this many standard deviations, so that its noise turns white. */
const NOISE_MARGIN = 1.1;
const BLUR_SIGMA_PER_NOISE_RATIO = 13;
const MAX_BLUR_SIGMA = 1.2;

export interface PageTraits extends Pick<Exposure, 'isDigital' | 'noiseRatio'> {
  hasFilledAreas: boolean;
}

/** A cropped page divided by its background, so that paper is white under any light. */
export interface FlatPage {
  width: number;
  height: number;
  rgba: Uint8Array;
  traits: PageTraits;
}

function drawCrop(scope: RenderScope, photo: SkImage, crop: CropRect): SkSurface {
  const cropWidth = Math.max(1, crop.width * photo.width());
  const cropHeight = Math.max(1, crop.height * photo.height());
  const scale = Math.min(
    1,
    MAX_WIDTH / cropWidth,
    MAX_HEIGHT / cropHeight,
    Math.sqrt(MAX_PIXEL_COUNT / (cropWidth * cropHeight)),
  );
  // A CPU surface, because the photo can exceed the GPU's texture limit.
  const surface = scope.createSurface(
    Math.max(1, Math.round(cropWidth * scale)),
    Math.max(1, Math.round(cropHeight * scale)),
  );
  const canvas = surface.getCanvas();

  canvas.clear(scope.skia.Color('white'));
  canvas.save();
  canvas.scale(scale, scale);
  canvas.translate(-Math.round(crop.x * photo.width()), -Math.round(crop.y * photo.height()));
  canvas.drawPaint(createImagePaint(scope, photo, scale));
  canvas.restore();
  return scope.trackObject(surface);
}

function divideByBackground(
  scope: RenderScope,
  page: SkImage,
  background: SkImage,
  backgroundScale: number,
  { noiseLevel, noiseRatio }: Exposure,
): Uint8Array {
  const { skia, enums, trackObject } = scope;

  const surface = trackObject(scope.createFilterSurface(page.width(), page.height()));
  const canvas = surface.getCanvas();

  const pagePaint = trackObject(skia.Paint());
  // Division amplifies noise most in the deepest shadow.
  const sigma = Math.min(MAX_BLUR_SIGMA, BLUR_SIGMA_PER_NOISE_RATIO * noiseRatio);
  if (sigma >= 0.5) {
    pagePaint.setImageFilter(
      trackObject(skia.ImageFilter.MakeBlur(sigma, sigma, enums.TileMode.Clamp, null)),
    );
  }
  pagePaint.setBlendMode(enums.BlendMode.Src);
  canvas.drawImage(page, 0, 0, pagePaint);

  // ColorDodge computes destination / (1 - source), so the source is the inverted background.
  const divisionPaint = createImagePaint(scope, background, 1 / backgroundScale);
  setLinearFilter(scope, divisionPaint, -1, 1 + (NOISE_MARGIN * noiseLevel) / 255);
  divisionPaint.setBlendMode(enums.BlendMode.ColorDodge);
  canvas.scale(1 / backgroundScale, 1 / backgroundScale);
  canvas.drawPaint(divisionPaint);
  return scope.readRgbaPixels(surface);
}

/** Decodes and crops a photo, then removes its shadows and paper tint. */
export async function flattenPage(
  scope: RenderScope,
  uri: string,
  crop: CropRect,
): Promise<FlatPage> {
  const surface = drawCrop(scope, scope.trackObject(await scope.loadImage(uri)), crop);
  await scope.yieldIfDue();

  const width = surface.width();
  const height = surface.height();
  const exposure = measureExposure({ width, height, pixels: scope.readGrayPixels(surface) });
  if (exposure.isInverted) {
    surface.getCanvas().drawColor(scope.skia.Color('white'), scope.enums.BlendMode.Difference);
  }
  await scope.yieldIfDue();

  const page = scope.trackObject(surface.makeImageSnapshot());
  // Strokes are thick relative to a tight crop, so the uncropped width also limits the scale.
  const pageSize = Math.max(width, Math.sqrt(width * height), width / crop.width / 2);
  const scale = Math.min(1, BACKGROUND_WIDTH / pageSize);
  const {
    image: background,
    isWhite,
    hasFilledAreas,
  } = estimateBackground(scope, page, scale, exposure);
  await scope.yieldIfDue();

  // Dividing by noiseless white would change no pixel.
  const rgba =
    isWhite && exposure.noiseLevel === 0
      ? scope.readRgbaPixels(surface)
      : divideByBackground(scope, page, background, scale, exposure);
  const { isDigital, noiseRatio } = exposure;
  return { width, height, rgba, traits: { isDigital, noiseRatio, hasFilledAreas } };
}
