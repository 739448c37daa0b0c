import * as skiaModule from '@shopify/react-native-skia';

import { createRasterContext, type RasterContext } from '@/raster/rasterContext';

import { getFontUri } from '../fontAssets';

export function createDeviceRasterContext(
  readBytes: (uri: string) => Promise<Uint8Array>,
): RasterContext {
  return createRasterContext({
    skia: skiaModule.Skia,
    enums: skiaModule,
    readBytes,
    readFontBytes: async (family) => readBytes(await getFontUri(family)),
  });
}
