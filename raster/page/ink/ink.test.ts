import { countBlackDots } from '@/test/bitmapInspection';
import {
  BLUE_PEN,
  createTextLines,
  drawPageFixture,
  type PageFixture,
  RED_PEN,
} from '@/test/pageFixtures';
import { renderFixture } from '@/test/pageInspection';
import { rasterContextPromise } from '@/test/renderBlocks';
import type { PageSettings } from '@/types/page';
import { FULL_CROP } from '@/types/photo';

import { detectRedInk } from '..';

const TEXT = createTextLines(['学校图书馆原有故事书四百本', '上午借出一百本还剩下多少本'], {
  x: 60,
  y: 70,
  size: 40,
  font: 'sans',
});
const PAGE: PageFixture = {
  width: 640,
  height: 240,
  marks: TEXT,
  paperColor: '#e0e0e0',
  noiseLevel: 2,
};
const CROSS = { path: 'M100 40L500 130M500 40L100 130', strokeWidth: 6 };

/** Returns the black dots of `PAGE` with `marks`, as a multiple of those without them. */
async function getDotRatio(
  marks: PageFixture['marks'],
  settings?: Partial<PageSettings>,
): Promise<number> {
  const fitSettings = { layout: 'fit', ...settings } as const;
  const [plain] = await renderFixture(PAGE, { ...fitSettings, eraserStrokes: [] });
  const [marked] = await renderFixture({ ...PAGE, marks: [...TEXT, ...marks] }, fitSettings);
  return countBlackDots(marked) / countBlackDots(plain);
}

it('removes a hard shadow', async () => {
  expect(await getDotRatio([{ path: 'M250 0H640V240H330z', color: '#808088' }])).toBeCloseTo(1, 1);
});

it('removes the tint of the paper', async () => {
  expect(await getDotRatio([{ path: 'M0 0H640V240H0z', color: '#ffd090' }])).toBeCloseTo(1, 1);
});

it.each([
  ['red pen', RED_PEN],
  ['blue pen', BLUE_PEN],
  ['pencil', '#999999'],
])('keeps %s by default', async (_, color) => {
  expect(await getDotRatio([{ ...CROSS, color }])).toBeGreaterThan(1.1);
});

it.each([
  ['red', RED_PEN, { removeRedInk: true }],
  ['dark red', '#a82838', { removeRedInk: true }],
  ['blue', BLUE_PEN, { removeBlueInk: true }],
])('removes %s pen on request and keeps the print beneath it', async (_, color, settings) => {
  expect(await getDotRatio([{ ...CROSS, color }], settings)).toBeCloseTo(1, 1);
});

it('erases at the position of a stroke in the uncropped photo', async () => {
  const pencilLine = { path: 'M128 192H512', strokeWidth: 6, color: '#555555' };
  const stroke = {
    points: [
      { x: 0.2, y: 0.8 },
      { x: 0.8, y: 0.8 },
    ],
    width: 0.025,
  };
  const crop = { x: 0.05, y: 0.1, width: 0.9, height: 0.8 };

  expect(await getDotRatio([pencilLine], { crop, eraserStrokes: [stroke] })).toBeCloseTo(1, 1);
});

it('keeps the shading of a shape', async () => {
  const outline = { path: 'M100 160H540V225H100z', strokeWidth: 3 };
  const shading = { path: outline.path, color: '#999999' };

  expect(await getDotRatio([outline, shading])).toBeGreaterThan(
    0.4 + (await getDotRatio([outline])),
  );
});

it('drops the fill of a chat bubble', async () => {
  expect(await getDotRatio([{ path: 'M30 15H610V165H30z', color: '#95dc69' }])).toBeCloseTo(1, 1);
});

it.each([
  ['red pen', { ...CROSS, color: RED_PEN }, true],
  ['blue pen', { ...CROSS, color: BLUE_PEN }, false],
  ['pink paper', { path: 'M0 0H640V240H0z', color: '#ffa0a0' }, false],
])('detects whether %s is red ink', async (_, mark, expected) => {
  const context = await rasterContextPromise;
  const { uri } = await drawPageFixture(context, {
    ...PAGE,
    marks: [...TEXT, mark],
    format: 'jpeg',
  });

  expect(await detectRedInk(context, uri, FULL_CROP)).toBe(expected);
});
