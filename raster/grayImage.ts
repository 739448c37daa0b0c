import type { SkImage } from '@shopify/react-native-skia';

import { memoize } from '@/utils/memoize';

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
/** The pictures of the largest collage. */
const CACHED_IMAGE_COUNT = 6;

async function decodeGrayImage(context: RasterContext, uri: string): Promise<GrayImage> {
  const { FilterMode, MipmapMode } = context.enums;
  const image = await context.loadImage(uri);
  try {
    const pixelCount = image.width() * image.height();
    const scale = Math.min(1, MAX_WIDTH / image.width(), Math.sqrt(MAX_PIXEL_COUNT / pixelCount));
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

const getCachedDecoder = memoize(
  (context: RasterContext) =>
    memoize((uri: string) => decodeGrayImage(context, uri), CACHED_IMAGE_COUNT),
  1,
);

/** Decodes a picture onto white. Recent ones are cached, so that moving a slider decodes nothing. */
export function loadGrayImage(context: RasterContext, uri: string): Promise<GrayImage> {
  return getCachedDecoder(context)(uri);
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
