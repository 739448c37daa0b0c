import { getInkBounds, isRowBlank } from '@/test/bitmapInspection';
import { createTextLines, type PageFixture } from '@/test/pageFixtures';
import { analyzeFixture, renderFixture } from '@/test/pageInspection';
import { STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { layOutPage, selectLayout } from './layOutPage';

const LINE = '学校图书馆原有故事书四百八十本，上午借出一百本，下午又还回六十';
const STYLE = { x: 30, y: 60, size: 30 };

function createPage(marks: PageFixture['marks']): PageFixture {
  return { width: 1000, height: 200, marks };
}

const WIDE_PAGE = createPage(createTextLines([LINE, LINE, '八本？'], STYLE));
const HANDWRITING = Array.from(LINE, (text, index) => ({
  ...STYLE,
  text,
  x: 30 + 30 * index,
  y: 80 + 9 * Math.sin(index * 2.4),
}));

it.each([
  ['fit', 'large characters', createPage(createTextLines([LINE.slice(0, 14), '八本？'], STYLE))],
  ['reflow', 'small characters', WIDE_PAGE],
  ['reflow', 'a last line of one character', createPage(createTextLines([LINE, '顷？'], STYLE))],
  [
    'reflow',
    'two lines far apart',
    {
      width: 400,
      height: 1000,
      marks: [60, 950].map((y) => ({ ...STYLE, y, text: LINE.slice(0, 10) })),
    },
  ],
  [
    'reflow',
    'a noiseless scan with a slight tilt',
    { ...createPage(createTextLines([LINE], STYLE)), rotationDegrees: 0.8 },
  ],
  ['sideways', 'handwriting', createPage(HANDWRITING)],
  [
    'sideways',
    'a pen mark across lines',
    createPage([...WIDE_PAGE.marks, { path: 'M400 30l90 90m0-90l-90 90', strokeWidth: 4 }]),
  ],
  [
    'sideways',
    'ruled paper',
    createPage([
      ...WIDE_PAGE.marks,
      { path: 'M0 62H1000M0 110H1000M0 158H1000M22 0V200', strokeWidth: 2 },
    ]),
  ],
])('selects %s for %s', async (expectedLayout, _, fixture) => {
  expect(selectLayout(await analyzeFixture(fixture))).toBe(expectedLayout);
});

it('reflows every word at body size', async () => {
  const page = await analyzeFixture(WIDE_PAGE);
  const [{ placements }] = layOutPage(page, 'reflow', 2);

  expect(placements).toHaveLength(page.words.length);
  expect(Math.min(...placements.map(({ scale }) => scale * STYLE.size))).toBeGreaterThan(22);
});

it.each(['reflow', 'fit', 'sideways'] as const)(
  'keeps the side margins in the %s layout',
  async (layout) => {
    const { left, right } = getInkBounds((await renderFixture(WIDE_PAGE, { layout }))[0]);

    expect(Math.min(left, STRIP_WIDTH_DOTS - right)).toBeGreaterThanOrEqual(STRIP_MARGIN_DOTS - 1);
  },
);

it('runs a sideways line along the paper', async () => {
  const [bitmap] = await renderFixture(WIDE_PAGE, { layout: 'sideways' });

  expect(bitmap.rowCount / LINE.length).toBeGreaterThan(22);
});

it('offers only blank rows for splitting a reflowed page', async () => {
  const [{ splitRowIndexes }] = layOutPage(await analyzeFixture(WIDE_PAGE), 'reflow', 2);
  const [bitmap] = await renderFixture(WIDE_PAGE, { layout: 'reflow' });

  expect(splitRowIndexes.length).toBeGreaterThan(3);
  expect(
    splitRowIndexes.filter((rowIndex) => !isRowBlank(bitmap, STRIP_MARGIN_DOTS + rowIndex)),
  ).toEqual([]);
});

it('offsets numbered strips by exactly the width of the paper', async () => {
  const layouts = layOutPage(await analyzeFixture(WIDE_PAGE), 'strips', 3);
  const offsets = layouts.map(({ placements }) => placements[0].matrix[4]);

  expect(offsets.map((offset) => Math.round(offsets[0] - offset))).toEqual([
    0,
    STRIP_WIDTH_DOTS,
    2 * STRIP_WIDTH_DOTS,
  ]);
});
