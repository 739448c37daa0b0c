import { loadStrokePaths } from '@/study/chinese/strokeOrder';
import { countBlackDots } from '@/test/bitmapInspection';
import { listStripTexts } from '@/test/listStripTexts';
import { renderDocument } from '@/test/renderBlocks';
import type { Shape } from '@/types/shape';
import type { StripDocument } from '@/types/strip';

import { buildGridPracticeStrip, type GridPracticeOptions } from './buildGridPracticeStrip';

function buildStrip(
  overrides: Partial<GridPracticeOptions>,
  strokePaths = loadStrokePaths('永'),
): StripDocument {
  return buildGridPracticeStrip([{ character: '永', pinyin: 'yǒng', strokePaths }], {
    gridType: 'tian',
    copyCount: 1,
    tracingCount: 0,
    showsPinyin: false,
    showsStrokeOrder: false,
    ...overrides,
  });
}

function countShapes({ blocks }: StripDocument, predicate: (shape: Shape) => boolean): number {
  return blocks.flatMap((block) => (block.type === 'drawing' ? block.shapes : [])).filter(predicate)
    .length;
}

async function countPrintedDots(document: StripDocument): Promise<number> {
  const [bitmap] = await renderDocument(document);
  return countBlackDots(bitmap);
}

describe('buildGridPracticeStrip', () => {
  it.each([1, 10])('draws the model cell and %i copies', (copyCount) => {
    expect(countShapes(buildStrip({ copyCount }), ({ type }) => type === 'rect')).toBe(
      copyCount + 1,
    );
  });

  it.each([
    [true, 'yǒng'],
    [false, ''],
  ])('prints pinyin according to showsPinyin = %s', (showsPinyin, expected) => {
    expect(listStripTexts(buildStrip({ showsPinyin }))).toEqual([expected]);
  });

  it('adds one stroke in each step of the stroke order', () => {
    const isPath = ({ type }: Shape) => type === 'path';

    const stepPathCount =
      countShapes(buildStrip({ showsStrokeOrder: true }), isPath) -
      countShapes(buildStrip({}), isPath);

    expect(stepPathCount).toBe(1 + 2 + 3 + 4 + 5);
  });

  it.each([
    ['stroke outlines', loadStrokePaths('永')],
    ['the font', []],
  ])('keeps a tracing copy from %s visible but light at 1 bit', async (_source, strokePaths) => {
    const tracingDotCount =
      (await countPrintedDots(buildStrip({ tracingCount: 1 }, strokePaths))) -
      (await countPrintedDots(buildStrip({}, strokePaths)));

    // The solid character has about 1,100 dots.
    expect(tracingDotCount).toBeGreaterThan(150);
    expect(tracingDotCount).toBeLessThan(500);
  });
});
