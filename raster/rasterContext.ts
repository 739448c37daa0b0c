import type { AlphaType, ColorType, SkImage, SkSurface } from '@shopify/react-native-skia';

import { AppError } from '@/utils/errors';

import { createFontLibrary, type FontFamily, type FontLibrary } from './text/fontLibrary';

type SkiaModule = typeof import('@shopify/react-native-skia');

export type SkiaApi = SkiaModule['Skia'];

/** Injected with the API, because Node scripts cannot import the React Native package. */
export type SkiaEnums = Pick<
  SkiaModule,
  | 'AlphaType'
  | 'BlendMode'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'FontWeight'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'PlaceholderAlignment'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TextAlign'
  | 'TextBaseline'
  | 'TextDecoration'
  | 'TileMode'
>;

export interface RasterContextOptions {
  skia: SkiaApi;
  enums: SkiaEnums;
  /** Must reject when `uri` cannot be read, which `Skia.Data.fromURI` does not do on a phone. */
  readBytes: (uri: string) => Promise<Uint8Array>;
  readFontBytes: (family: FontFamily) => Promise<Uint8Array>;
}

/** Everything that rendering needs from the platform. Callers dispose surfaces and images. */
export interface RasterContext {
  skia: SkiaApi;
  enums: SkiaEnums;
  fonts: FontLibrary;
  /** Creates a transparent CPU surface. */
  createSurface: (width: number, height: number) => SkSurface;
  /** Creates a surface for shaders and image filters: a GPU texture, at most 4,096 a side. */
  createFilterSurface: (width: number, height: number) => SkSurface;
  /** Reads one luma byte per pixel from an opaque surface. */
  readGrayPixels: (surface: SkSurface) => Uint8Array;
  readRgbaPixels: (surface: SkSurface) => Uint8Array;
  /** Applies the EXIF orientation. Rejects with `UnreadableImageError`. */
  loadImage: (uri: string) => Promise<SkImage>;
}

export class UnreadableImageError extends AppError {
  constructor(uri: string, options?: ErrorOptions) {
    super(
      'unreadable_image',
      `Cannot read or decode the image at uri ${uri.slice(0, 200)}`,
      options,
    );
  }
}

function requireSurface(surface: SkSurface | null, width: number, height: number): SkSurface {
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} pixels`);
  return surface;
}

/** Creates the context for native Skia. */
export function createRasterContext(options: RasterContextOptions): RasterContext {
  const { skia, enums, readBytes, readFontBytes } = options;

  function readPixels(surface: SkSurface, colorType: ColorType, alphaType: AlphaType): Uint8Array {
    const size = { width: surface.width(), height: surface.height() };
    const pixels = surface.getCanvas().readPixels(0, 0, { ...size, colorType, alphaType });
    if (!pixels) throw new Error(`Cannot read pixels with colorType ${colorType}`);
    return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  }

  async function loadImage(uri: string): Promise<SkImage> {
    const bytes = await readBytes(uri).catch((cause: unknown) => {
      throw new UnreadableImageError(uri, { cause });
    });
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
    if (!image) throw new UnreadableImageError(uri);
    return image;
  }

  return {
    skia,
    enums,
    fonts: createFontLibrary(skia, enums, readFontBytes),
    createSurface: (width, height) =>
      requireSurface(skia.Surface.Make(width, height), width, height),
    createFilterSurface: (width, height) =>
      requireSurface(skia.Surface.MakeOffscreen(width, height), width, height),
    readGrayPixels: (surface) =>
      readPixels(surface, enums.ColorType.Gray_8, enums.AlphaType.Opaque),
    readRgbaPixels: (surface) =>
      readPixels(surface, enums.ColorType.RGBA_8888, enums.AlphaType.Unpremul),
    loadImage,
  };
}
