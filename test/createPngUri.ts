import { PNG } from 'pngjs';

type LumaFunction = (x: number, y: number) => number;

/** Returns the bytes of a grayscale PNG. */
export function createPng(width: number, height: number, getLuma: LumaFunction): Buffer {
  const png = new PNG({ width, height });
  png.data = Buffer.from(
    new Uint8Array(width * height).map((_, index) =>
      getLuma(index % width, Math.floor(index / width)),
    ),
  );
  return PNG.sync.write(png, { colorType: 0, inputColorType: 0, inputHasAlpha: false });
}

/** Returns a grayscale PNG as a `data:` URI. */
export function createPngUri(width: number, height: number, getLuma: LumaFunction): string {
  return `data:image/png;base64,${createPng(width, height, getLuma).toString('base64')}`;
}
