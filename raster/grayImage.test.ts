import { createPngUri } from '@/test/createPngUri';
import { rasterContextPromise } from '@/test/renderBlocks';

import { loadGrayImage } from './grayImage';

const URI = createPngUri(3200, 16, (x) => (x % 2) * 255);

it.each([
  { drawnWidth: 100, expectedWidth: 400 },
  { drawnWidth: 384, expectedWidth: 400 },
  { drawnWidth: 768, expectedWidth: 800 },
  { drawnWidth: 1536, expectedWidth: 1600 },
  { drawnWidth: 5000, expectedWidth: 2048 },
])(
  'decodes $expectedWidth of 3200 columns for $drawnWidth dots',
  async ({ drawnWidth, expectedWidth }) => {
    const image = await loadGrayImage(await rasterContextPromise, URI, drawnWidth);

    expect(image.width).toBe(expectedWidth);
  },
);

it('averages stripes that are narrower than a decoded pixel', async () => {
  const { pixels } = await loadGrayImage(await rasterContextPromise, URI, 384);

  expect(pixels.every((luma) => Math.abs(luma - 128) < 4)).toBe(true);
});

it('reuses a decoded picture for a similar drawnWidth', async () => {
  const context = await rasterContextPromise;

  expect(await loadGrayImage(context, URI, 500)).toBe(await loadGrayImage(context, URI, 700));
});
