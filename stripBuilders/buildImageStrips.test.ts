import { PNG } from 'pngjs';

import { sliceBitmap, unpackBitmap } from '@/raster/bitmap';
import { countBlackDots } from '@/test/bitmapInspection';
import { createPngUri } from '@/test/createPngUri';
import { renderDocument } from '@/test/renderBlocks';
import { FULL_CROP } from '@/types/photo';
import { DEFAULT_PICTURE_STYLE, DITHER_STYLES, type PictureStyle } from '@/types/picture';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { buildImageStrips, SPLIT_STRIP_COUNTS } from './buildImageStrips';

async function measureBlackShare(uri: string, style: Partial<PictureStyle> = {}, crop = FULL_CROP) {
  const [document] = buildImageStrips(uri, crop, { ...DEFAULT_PICTURE_STYLE, ...style }, 1);
  const [bitmap] = await renderDocument(document);
  return countBlackDots(bitmap) / (bitmap.rowCount * STRIP_WIDTH_DOTS);
}

test.each(SPLIT_STRIP_COUNTS)('%i strips join into the picture dot for dot', async (stripCount) => {
  const height = 40;
  const getLuma = (x: number, y: number) => ((x + 3 * y) % 23 < 9 ? 0 : 255);
  const uri = createPngUri(stripCount * STRIP_WIDTH_DOTS, height, getLuma);

  const documents = buildImageStrips(uri, FULL_CROP, DEFAULT_PICTURE_STYLE, stripCount);

  expect(documents).toHaveLength(stripCount);
  for (const [stripIndex, document] of documents.entries()) {
    const [bitmap] = await renderDocument(document);
    const pixels = unpackBitmap(sliceBitmap(bitmap, bitmap.rowCount - height, bitmap.rowCount));
    const left = stripIndex * STRIP_WIDTH_DOTS;
    const wrongPixels = pixels.filter(
      (luma, index) =>
        luma !== getLuma(left + (index % STRIP_WIDTH_DOTS), Math.floor(index / STRIP_WIDTH_DOTS)),
    );
    expect(wrongPixels).toHaveLength(0);
  }
});

test.each(DITHER_STYLES)(
  'an underexposed photo starts at about half black with %s',
  async (ditherStyle) => {
    const uri = createPngUri(100, 20, (x) => x);
    expect(await measureBlackShare(uri, { ditherStyle })).toBeCloseTo(0.5, 1);
  },
);

test('a drawing on white keeps its white and its black', async () => {
  expect(await measureBlackShare(createPngUri(384, 20, (x) => (x < 96 ? 0 : 255)))).toBe(0.25);
});

test('brightness lightens the print', async () => {
  const uri = createPngUri(256, 20, (x) => x);
  expect(await measureBlackShare(uri, { tone: { brightness: 0.5, contrast: 0 } })).toBeLessThan(
    (await measureBlackShare(uri)) - 0.15,
  );
});

test('only the crop is printed', async () => {
  const uri = createPngUri(768, 40, (x, y) => (x >= 384 && y >= 20 ? 0 : 255));
  const crop = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };
  expect(await measureBlackShare(uri, {}, crop)).toBe(1);
});

test('transparent pixels print white', async () => {
  const png = new PNG({ width: 384, height: 2 });
  png.data.fill(Uint8Array.of(0, 0, 0, 255), 0, png.data.length / 2);
  expect(
    await measureBlackShare(`data:image/png;base64,${PNG.sync.write(png).toString('base64')}`),
  ).toBe(0.5);
});

test.each(['data:image/png;base64,AAAA', 'missing.png'])('%s is unreadable', async (uri) => {
  await expect(measureBlackShare(uri)).rejects.toMatchObject({ code: 'unreadable_image' });
});
