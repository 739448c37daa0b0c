import type { CropRect } from '@/types/photo';

import type { RasterContext } from './rasterContext';
import { runInRenderScope } from './renderScope';

const MAX_SIDE = 900;
const JPEG_QUALITY = 80;

/** Returns a small JPEG of `crop`, with transparent pixels on white. */
export function encodeCropJpeg(
  context: RasterContext,
  uri: string,
  crop: CropRect,
): Promise<Uint8Array> {
  return runInRenderScope(
    context,
    async ({ skia, enums, loadImage, createSurface, trackObject }) => {
      const image = trackObject(await loadImage(uri));
      const source = skia.XYWHRect(
        crop.x * image.width(),
        crop.y * image.height(),
        crop.width * image.width(),
        crop.height * image.height(),
      );
      const scale = Math.min(1, MAX_SIDE / Math.max(source.width, source.height));
      const target = skia.XYWHRect(
        0,
        0,
        Math.ceil(source.width * scale),
        Math.ceil(source.height * scale),
      );

      const surface = trackObject(createSurface(target.width, target.height));
      const canvas = surface.getCanvas();
      canvas.clear(skia.Color('white'));
      canvas.drawImageRectOptions(
        image,
        source,
        target,
        enums.FilterMode.Linear,
        enums.MipmapMode.Linear,
      );
      return trackObject(surface.makeImageSnapshot()).encodeToBytes(
        enums.ImageFormat.JPEG,
        JPEG_QUALITY,
      );
    },
  );
}
