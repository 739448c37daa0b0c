import type { SkImage } from '@shopify/react-native-skia';

import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { memoizeByContext } from './cache';
import type { RasterContext } from './rasterContext';

/** An opaque image with one luma byte per pixel. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Enough detail for four strips side by side, or for a close crop on one. */
const MAX_WIDTH = 2048;
const MAX_PIXEL_COUNT = 8_000_000;
/** The pictures of the largest collage, and a second size of the one that is being zoomed. */
const CACHED_IMAGE_COUNT = 7;

interface DecodeRequest {
  uri: string;
  minWidth: number;
}

/** Halves the size while `minWidth` pixels remain, as a mipmap of the full image would. */
function selectScale(width: number, height: number, minWidth: number): number {
  const mipmapScale = 2 ** Math.ceil(Math.log2(minWidth / width));
  return Math.min(1, mipmapScale, MAX_WIDTH / width, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
}

async function decodeGrayImage(
  context: RasterContext,
  { uri, minWidth }: DecodeRequest,
): Promise<GrayImage> {
  const { FilterMode, MipmapMode } = context.enums;
  const image = await context.loadImage(uri);
  try {
    const scale = selectScale(image.width(), image.height(), minWidth);
    const width = Math.ceil(image.width() * scale);
    const height = Math.ceil(image.height() * scale);
    const surface = context.createSurface(width, height);
    const canvas = surface.getCanvas();
    canvas.clear(context.skia.Color('white'));
    canvas.scale(width / image.width(), height / image.height());
    // Bilinear sampling alone is exact enough down to half size, and spares building mipmaps.
    canvas.drawImageOptions(
      image,
      0,
      0,
      FilterMode.Linear,
      scale < 0.5 ? MipmapMode.Nearest : MipmapMode.None,
    );
    const pixels = context.readGrayPixels(surface);
    surface.dispose();
    return { width, height, pixels };
  } finally {
    image.dispose();
  }
}

const loadCachedImage = memoizeByContext(decodeGrayImage, CACHED_IMAGE_COUNT);

/**
 * Decodes a picture onto white, with enough detail to draw all of it `drawnWidth` dots wide. Recent
 * ones are cached, so that moving a slider decodes nothing.
 */
export function loadGrayImage(
  context: RasterContext,
  uri: string,
  drawnWidth: number,
): Promise<GrayImage> {
  // Whole strip widths let similar crops share a cache entry.
  const stripCount = Math.max(1, Math.ceil(Math.round(drawnWidth) / STRIP_WIDTH_DOTS));
  return loadCachedImage(context, { uri, minWidth: stripCount * STRIP_WIDTH_DOTS });
}

export function createSkiaImage(
  { skia, enums }: RasterContext,
  { width, height, pixels }: GrayImage,
): SkImage {
  const info = {
    width,
    height,
    colorType: enums.ColorType.Gray_8,
    alphaType: enums.AlphaType.Opaque,
  };
  const image = skia.Image.MakeImage(info, skia.Data.fromBytes(pixels), width);
  if (!image) throw new Error(`Cannot create a Gray_8 image of ${width} × ${height} pixels`);
  return image;
}
