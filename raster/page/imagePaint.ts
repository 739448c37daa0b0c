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
