import fc from 'fast-check';

import { countBlackDots, getInkBounds } from '@/test/bitmapInspection';
import { rasterContextPromise, renderBlocks, renderDocument } from '@/test/renderBlocks';
import type { StripBlock } from '@/types/strip';
import { MAX_JOB_ROW_COUNT, STRIP_MARGIN_DOTS, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { renderStrip } from './renderStrip';

function createBar(height: number): StripBlock {
  return {
    type: 'drawing',
    height,
    shapes: [{ type: 'rect', x: 0, y: 0, width: 8, height, fill: 'black' }],
  };
}

async function listJobRowCounts(...blocks: StripBlock[]): Promise<number[]> {
  return (await renderDocument({ margin: 0, blocks })).map(({ rowCount }) => rowCount);
}

test('an empty document has no jobs', async () => {
  expect(await renderDocument({ blocks: [] })).toEqual([]);
});

test('content has the same margin on all four sides', async () => {
  const bitmap = await renderBlocks({ type: 'rule', style: 'solid' });
  expect(bitmap.rowCount).toBe(26);
  expect(getInkBounds(bitmap)).toEqual({ left: 12, top: 12, right: 372, bottom: 14 });
});

test('table borders are exactly two dots thick', async () => {
  const bitmap = await renderBlocks({
    type: 'table',
    columnWeights: [1, 2, 4],
    rows: [[], []],
    hasBorders: true,
    minRowHeight: 50,
  });
  expect(countBlackDots(bitmap)).toBe(3 * 2 * 360 + 4 * 2 * 96);
});

describe('splitting into jobs', () => {
  test('exactly 2,000 mm is one job', async () => {
    expect(await listJobRowCounts(createBar(MAX_JOB_ROW_COUNT))).toEqual([MAX_JOB_ROW_COUNT]);
  });

  test('text over 2,000 mm splits without cutting or losing a line', async () => {
    const line = 'Égypte 赢 jq\n';
    const lineCount = 500;
    const dotsPerLine = countBlackDots(await renderBlocks({ type: 'text', text: line }));

    const jobs = await renderDocument({ blocks: [{ type: 'text', text: line.repeat(lineCount) }] });

    const lineCounts = jobs.map((job) => countBlackDots(job) / dotsPerLine);
    expect(lineCounts).toEqual([469, lineCount - 469]);
    expect(jobs[0].rowCount).toBeLessThanOrEqual(MAX_JOB_ROW_COUNT);
  });

  test('a banner splits between characters', async () => {
    const jobs = await renderDocument({ blocks: [{ type: 'banner', text: '国'.repeat(45) }] });

    expect(jobs).toHaveLength(2);
    expect(getInkBounds(jobs[0]).bottom).toBeLessThan(jobs[0].rowCount - STRIP_MARGIN_DOTS);
    expect(getInkBounds(jobs[1]).top).toBeGreaterThan(STRIP_MARGIN_DOTS);
  });

  test('a group moves to the next job whole', async () => {
    const group: StripBlock = { type: 'group', blocks: [createBar(600), createBar(600)] };
    expect(await listJobRowCounts(createBar(15_000), group)).toEqual([15_000, 1200]);
  });

  test('a group longer than a job splits between its blocks', async () => {
    const group: StripBlock = { type: 'group', blocks: [createBar(9000), createBar(9000)] };
    expect(await listJobRowCounts(group)).toEqual([9000, 9000]);
  });

  test('a single block longer than a job is cut at the limit', async () => {
    expect(await listJobRowCounts(createBar(16_100))).toEqual([16_000, 100]);
  });

  test('trailing space does not become a job of its own', async () => {
    expect(await listJobRowCounts(createBar(15_990), { type: 'spacer', height: 20 })).toEqual([
      15_990,
    ]);
  });
});

describe('a long render', () => {
  const document = { blocks: [createBar(15_000)] };

  test('allocates no surface over 1 MB', async () => {
    const context = await rasterContextPromise;
    const createSurface = jest.fn(context.createSurface);

    await renderStrip({ ...context, createSurface }, document);

    const byteCounts = createSurface.mock.calls.map(([width, height]) => width * height * 4);
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test("disposes a block's Skia objects before it lays out the next block", async () => {
    const context = await rasterContextPromise;
    const events: string[] = [];
    function createPaint() {
      events.push('create');
      const paint = context.skia.Paint();
      jest.spyOn(paint, 'dispose').mockImplementation(() => void events.push('dispose'));
      return paint;
    }

    await renderStrip(
      { ...context, skia: { ...context.skia, Paint: createPaint } },
      { blocks: [createBar(8), createBar(8)] },
    );

    expect(events).toEqual(['create', 'dispose', 'create', 'dispose']);
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await renderStrip(await rasterContextPromise, document, { onProgress });
    expect(onProgress.mock.calls.length).toBeGreaterThan(10);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('stops at the next band when it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const rendering = renderStrip(await rasterContextPromise, document, {
      signal: controller.signal,
      onProgress,
    });

    await expect(rendering).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('text', () => {
  const renderText = (text: string) => renderBlocks({ type: 'text', text });

  test('dollar signs in literal text print as typed', async () => {
    expect(await renderText('$5 and $8')).toEqual(
      await renderBlocks({ type: 'text', text: '\\$5 and \\$8', isLatex: true }),
    );
  });

  test('pasted line endings and control characters print no boxes', async () => {
    expect(await renderText('\ufeffone\r\ntwo\u0000\u0007\rthree')).toEqual(
      await renderText('one\ntwo\nthree'),
    );
  });

  test('curly quotes in English leave no gaps', async () => {
    expect(await renderText('“It’s fine”')).toEqual(await renderText(`"It's fine"`));
  });

  test('concurrent renders do not mix their text', async () => {
    const expected = [await renderText('first 😀'), await renderText('第二')];
    expect(await Promise.all([renderText('first 😀'), renderText('第二')])).toEqual(expected);
  });

  test('any string renders, even with unpaired surrogates', async () => {
    const codeUnit = fc
      .oneof(fc.nat(0xffff), fc.integer({ min: 0xd800, max: 0xdfff }))
      .map((code) => String.fromCharCode(code));
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: codeUnit }), async (text) => {
        expect(countBlackDots(await renderText(`${text} A`))).toBeGreaterThan(0);
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  test('a text shape shrinks to stay inside its box', async () => {
    const box = { x: 100, y: 0, width: 120, height: 60 };
    const bitmap = await renderBlocks({
      type: 'drawing',
      height: 60,
      shapes: [{ type: 'text', text: 'A long name', size: 48, ...box }],
    });

    const { left, right, top, bottom } = getInkBounds(bitmap);
    expect(right - left).toBeGreaterThan(105);
    expect(right).toBeLessThanOrEqual(STRIP_MARGIN_DOTS + box.x + box.width);
    expect(bottom - top).toBeLessThan(30);
  });

  test('a word wider than the strip wraps', async () => {
    expect(getInkBounds(await renderText('W'.repeat(60))).right).toBeLessThanOrEqual(
      STRIP_WIDTH_DOTS - STRIP_MARGIN_DOTS,
    );
  });
});
