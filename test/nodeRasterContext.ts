import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import * as enums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createCanvasKitRasterContext } from '@/dev/createCanvasKitRasterContext';
import type { RasterContext, SkiaApi, SkiaEnums } from '@/raster/rasterContext';

const FONT_DIRECTORY = path.join(__dirname, '../assets/generated/fonts');

/** Reads a file path, a `file:` URI or a base64 `data:` URI. */
export async function readNodeBytes(uri: string): Promise<Uint8Array> {
  const buffer = uri.startsWith('data:')
    ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
    : await readFile(uri.startsWith('file:') ? fileURLToPath(uri) : uri);
  return new Uint8Array(buffer);
}

/** Creates a context with real Skia and the bundled fonts, for Jest and Node scripts. */
export async function createNodeRasterContext(readBytes = readNodeBytes): Promise<RasterContext> {
  await LoadSkiaWeb();
  // The CommonJS build ships a second copy of the same typings.
  const skia = JsiSkApi(CanvasKit) as unknown as SkiaApi;
  const skiaEnums = enums as unknown as SkiaEnums;
  return createCanvasKitRasterContext({
    skia,
    enums: skiaEnums,
    readBytes,
    readFontBytes: (family) => readNodeBytes(path.join(FONT_DIRECTORY, `${family}.ttf`)),
  });
}
