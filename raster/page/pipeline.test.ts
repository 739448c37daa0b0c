import { PNG } from 'pngjs';

import { countBlackDots } from '@/test/bitmapInspection';
import { createPngUri } from '@/test/createPngUri';
import { createTextLines, drawPageFixture, type PageFixture, RED_PEN } from '@/test/pageFixtures';
import { renderFixture, renderPageUri } from '@/test/pageInspection';
import { rasterContextPromise } from '@/test/renderBlocks';
import { DEFAULT_PAGE_SETTINGS } from '@/types/page';
import { FULL_CROP } from '@/types/photo';

import { encodeRecognitionPng } from '.';
import { UnreadableImageError } from '../rasterContext';
import { loadPage } from './pipeline';

const LINES = ['A train travels 240 km.', 'What is its speed?'];
const STYLE = { x: 30, y: 60, size: 40, font: 'sans' } as const;
const PAGE: PageFixture = { width: 520, height: 170, marks: createTextLines(LINES, STYLE) };

/** An APP1 segment whose only tag is orientation 6: rotate 90° clockwise to display. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function expectStripOfPage(uri: string): Promise<void> {
  const [expected] = await renderFixture(PAGE);
  const [actual] = await renderPageUri(uri);
  expect(Math.abs(actual.rowCount - expected.rowCount)).toBeLessThan(5);
  expect(Math.abs(countBlackDots(actual) / countBlackDots(expected) - 1)).toBeLessThan(0.12);
}

async function drawUri(fixture: PageFixture): Promise<string> {
  return (await drawPageFixture(await rasterContextPromise, fixture)).uri;
}

it('prints a transparent PNG on white', async () => {
  await expectStripOfPage(await drawUri({ ...PAGE, paperColor: 'transparent' }));
});

it('prints a dark-mode screenshot as black on white', async () => {
  await expectStripOfPage(await drawUri({ ...PAGE, isInverted: true }));
});

it('reduces a photo that is larger than the working size', async () => {
  const marks = createTextLines(LINES, { ...STYLE, x: 300, y: 600, size: 400 });
  await expectStripOfPage(await drawUri({ width: 8000, height: 1500, marks, format: 'jpeg' }));
});

it('applies the EXIF orientation', async () => {
  const marks = createTextLines(LINES, { ...STYLE, x: STYLE.x - PAGE.width });
  const uri = await drawUri({
    width: PAGE.height,
    height: PAGE.width,
    marks,
    rotationDegrees: -90,
    format: 'jpeg',
  });
  const jpeg = Buffer.from(uri.split(',')[1], 'base64');
  const taggedJpeg = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);

  await expectStripOfPage(`data:image/jpeg;base64,${taggedJpeg.toString('base64')}`);
});

it.each([
  ['a white page', { ...PAGE, marks: [] }],
  ['a noisy photo of blank paper', { ...PAGE, marks: [], paperColor: '#908878', noiseLevel: 6 }],
  ['a black page', { ...PAGE, marks: [], paperColor: 'black' }],
  ['a single pixel', { width: 1, height: 1, marks: [] }],
])('prints nothing for %s', async (_, fixture) => {
  expect(await renderFixture(fixture)).toEqual([]);
});

it.each(['auto', 'reflow', 'sideways', 'fit', 'strips'] as const)(
  'prints a page without text in the %s layout',
  async (layout) => {
    const uri = createPngUri(300, 200, (x, y) =>
      Math.abs(Math.hypot(x - 150, y - 100) - 70) < 2 ? 0 : 255,
    );

    const [bitmap] = await renderPageUri(uri, { layout });

    expect(bitmap.rowCount).toBeGreaterThan(100);
  },
);

it('prints a halftone as one picture', async () => {
  const uri = createPngUri(640, 640, (x, y) => (x % 4 < 2 && y % 4 < 2 ? 0 : 255));

  const [bitmap] = await renderPageUri(uri, { layout: 'reflow' });

  expect(bitmap.rowCount).toBeLessThan(400);
});

it('rejects a file that is not an image', async () => {
  await expect(renderPageUri('data:image/png;base64,AAAA')).rejects.toThrow(UnreadableImageError);
});

it('encodes black text on white for recognition', async () => {
  const uri = await drawUri({ ...PAGE, paperColor: '#a09070', noiseLevel: 3 });

  const png = await encodeRecognitionPng(await rasterContextPromise, uri, DEFAULT_PAGE_SETTINGS);

  const levels = PNG.sync.read(Buffer.from(png)).data.filter((_, index) => index % 4 === 0);
  expect(levels.filter((level) => level === 255).length / levels.length).toBeGreaterThan(0.8);
  expect(levels.filter((level) => level < 60).length / levels.length).toBeGreaterThan(0.02);
});

describe('caching', () => {
  const markedPage = {
    ...PAGE,
    marks: [...PAGE.marks, { path: 'M420 100l50 50', strokeWidth: 6, color: RED_PEN }],
  };

  it('decodes the photo once for any change of switches, strokes and layout', async () => {
    const uri = await drawUri(markedPage);
    const loadImage = jest.spyOn(await rasterContextPromise, 'loadImage');

    await renderPageUri(uri);
    await renderPageUri(uri, { removeRedInk: true });
    await renderPageUri(uri, { eraserStrokes: [{ points: [{ x: 0.5, y: 0.5 }], width: 0.1 }] });
    await renderPageUri(uri, { layout: 'sideways' });

    expect(loadImage).toHaveBeenCalledTimes(1);
  });

  it('does not decode a page again after rendering another', async () => {
    const uri = await drawUri(PAGE);
    await renderPageUri(uri);
    await renderFixture({ ...PAGE, height: 180 });
    const loadImage = jest.spyOn(await rasterContextPromise, 'loadImage').mockClear();

    await renderPageUri(uri);

    expect(loadImage).not.toHaveBeenCalled();
  });

  it('keeps the analyses with and without red ink', async () => {
    const { analyzeInk } = await loadPage(
      await rasterContextPromise,
      await drawUri(markedPage),
      FULL_CROP,
    );
    const analysis = await analyzeInk(DEFAULT_PAGE_SETTINGS);

    await analyzeInk({ ...DEFAULT_PAGE_SETTINGS, removeRedInk: true });

    expect((await analyzeInk({ ...DEFAULT_PAGE_SETTINGS })) === analysis).toBe(true);
  });
});
