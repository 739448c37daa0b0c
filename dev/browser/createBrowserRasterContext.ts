import * as skiaModule from '@shopify/react-native-skia';

import type { RasterContext } from '@/raster/rasterContext';
import { getFontUri } from '@/services/fontAssets';

import { createCanvasKitRasterContext } from '../createCanvasKitRasterContext';

export function createBrowserRasterContext(
  readBytes: (uri: string) => Promise<Uint8Array>,
): RasterContext {
  return createCanvasKitRasterContext({
    skia: skiaModule.Skia,
    enums: skiaModule,
    readBytes,
    async readFontBytes(family) {
      const response = await fetch(await getFontUri(family));
      return new Uint8Array(await response.arrayBuffer());
    },
  });
}
