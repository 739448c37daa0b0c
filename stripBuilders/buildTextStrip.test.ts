import { getInkBounds } from '@/test/bitmapInspection';
import { renderDocument } from '@/test/renderBlocks';
import { TEXT_STRIP_OPTIONS } from '@/test/textStripOptions';

import { buildTextStrip, type TextStripOptions } from './buildTextStrip';

function buildStrip(options: Partial<TextStripOptions>) {
  return buildTextStrip({ ...TEXT_STRIP_OPTIONS, ...options });
}

/** Returns the characters of each printed row, from left to right. */
function listVerticalRows(text: string) {
  return buildStrip({ mode: 'vertical', text })
    .blocks.filter((block) => block.type === 'drawing')
    .map(({ shapes }) =>
      shapes
        .filter((shape) => shape.type === 'text')
        .sort((a, b) => a.x - b.x)
        .map((shape) => shape.text),
    );
}

describe.each([
  [20, 'A'],
  [20, '很长的文字 long text '.repeat(30)],
  [100, 'Hello'],
  [137, '很长的文字 long text '.repeat(30)],
  [500, '八年级\n数学'],
])('a fixed length of %i mm (case %#)', (lengthMm, text) => {
  const renderJobs = () => renderDocument(buildStrip({ mode: 'fixedLength', text, lengthMm }));

  test('has exactly eight rows per millimetre', async () => {
    expect((await renderJobs()).map(({ rowCount }) => rowCount)).toEqual([lengthMm * 8]);
  });

  test('fills the strip without reaching an edge', async () => {
    const [bitmap] = await renderJobs();
    const { left, right, top, bottom } = getInkBounds(bitmap);
    expect(Math.min(left, top, 384 - right, bitmap.rowCount - bottom)).toBeGreaterThan(0);
    expect(Math.max((right - left) / 384, (bottom - top) / bitmap.rowCount)).toBeGreaterThan(0.75);
  });
});

test.each(['SALE', 'happy', '生日快乐', '🎂'])('the banner "%s" fills the width', async (text) => {
  const [bitmap] = await renderDocument(buildStrip({ mode: 'banner', text }));
  const { left, right } = getInkBounds(bitmap);
  expect(right - left).toBeGreaterThan(345);
  expect(Math.min(left, 384 - right)).toBeGreaterThan(4);
});

test('blank lines around the text use no paper, and its indentation stays', () => {
  expect(buildStrip({ text: '\n \n　　春天\n\n' }).blocks).toMatchObject([{ text: '　　春天' }]);
});

test('vertical lines become columns from right to left', () => {
  expect(listVerticalRows('上联长\n下联')).toEqual([['下', '上'], ['联', '联'], ['长']]);
});

test('vertical text keeps an emoji sequence in one cell', () => {
  expect(listVerticalRows('👨‍👩‍👧👍🏽🇨🇳')).toEqual([['👨‍👩‍👧'], ['👍🏽'], ['🇨🇳']]);
});

test('vertical text uses vertical punctuation', () => {
  expect(listVerticalRows('《诗》。').flat()).toEqual(['︽', '诗', '︾', '︒']);
});

test('vertical text keeps the columns that do not fit across the strip', () => {
  expect(listVerticalRows('一\n'.repeat(30)).map((row) => row.length)).toEqual([12, 12, 6]);
});
