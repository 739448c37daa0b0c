import type { SkImage, SkPaint } from '@shopify/react-native-skia';

import type { RenderScope } from '../renderScope';

/** Creates a paint that samples `image` without aliasing on a canvas scaled by `scale`. */
export function createImagePaint(
  { skia, enums, trackObject }: RenderScope,
  image: SkImage,
  scale: number,
): SkPaint {
  const { FilterMode, MipmapMode, TileMode } = enums;
  const mipmapMode = scale < 0.5 ? MipmapMode.Nearest : MipmapMode.None;
  const paint = trackObject(skia.Paint());
  paint.setShader(
    trackObject(
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmapMode),
    ),
  );
  return paint;
}

/** Makes `paint` compute `gain × value + offset` in each colour channel, for values from 0 to 1. */
export function setLinearFilter(
  { skia, trackObject }: RenderScope,
  paint: SkPaint,
  gain: number,
  offset: number,
): void {
  const matrix = [
    [gain, 0, 0, 0, offset],
    [0, gain, 0, 0, offset],
    [0, 0, gain, 0, offset],
    [0, 0, 0, 1, 0],
  ];
  paint.setColorFilter(trackObject(skia.ColorFilter.MakeMatrix(matrix.flat())));
}

export function createRgbaImage(
  { skia, enums, trackObject }: RenderScope,
  rgba: Uint8Array,
  width: number,
): SkImage {
  const height = rgba.length / 4 / width;
  const info = {
    width,
    height,
    colorType: enums.ColorType.RGBA_8888,
    alphaType: enums.AlphaType.Unpremul,
  };
  const image = skia.Image.MakeImage(info, skia.Data.fromBytes(rgba), 4 * width);
  if (!image) throw new Error(`Cannot create an RGBA image of ${width} × ${height} pixels`);
  return trackObject(image);
}
