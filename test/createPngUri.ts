import { PNG } from 'pngjs';

/** Returns a grayscale PNG as a `data:` URI. */
export function createPngUri(
  width: number,
  height: number,
  getLuma: (x: number, y: number) => number,
): string {
  const png = new PNG({ width, height });
  png.data = Buffer.from(
    new Uint8Array(width * height).map((_, index) =>
      getLuma(index % width, Math.floor(index / width)),
    ),
  );
  const bytes = PNG.sync.write(png, { colorType: 0, inputColorType: 0, inputHasAlpha: false });
  return `data:image/png;base64,${bytes.toString('base64')}`;
}
