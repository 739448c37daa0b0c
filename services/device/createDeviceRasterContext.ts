import * as skiaModule from '@shopify/react-native-skia';

import { getFontUri } from '../fontAssets';

import { createRasterContext, type RasterContext } from '@/raster/rasterContext';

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
