import type { SkSurface } from '@shopify/react-native-skia';

import {
  createRasterContext,
  type RasterContext,
  type RasterContextOptions,
} from '@/raster/rasterContext';

/** Creates the context for CanvasKit (browser and Node), which cannot read Gray_8 pixels. */
export function createCanvasKitRasterContext(options: RasterContextOptions): RasterContext {
  const context = createRasterContext(options);

  function createSurface(width: number, height: number): SkSurface {
    const surface = context.createSurface(width, height);
    // CanvasKit wraps uninitialized memory.
    surface.getCanvas().clear(options.skia.Color('transparent'));
    return surface;
  }

  function readGrayPixels(surface: SkSurface): Uint8Array {
    const rgba = context.readRgbaPixels(surface);
    const gray = new Uint8Array(rgba.length / 4);
    for (let index = 0, offset = 0; index < gray.length; index++, offset += 4) {
      // The BT.709 weights of Skia's own Gray_8 conversion.
      gray[index] = (54 * rgba[offset] + 183 * rgba[offset + 1] + 19 * rgba[offset + 2]) >> 8;
    }
    return gray;
  }

  return { ...context, createSurface, createFilterSurface: createSurface, readGrayPixels };
}
