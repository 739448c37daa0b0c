import { getInkBounds, isDotBlack } from '@/test/bitmapInspection';
import { renderBlocks } from '@/test/renderBlocks';
import { buildStripBlocks } from '@/test/templateFixture';
import { DOTS_PER_MM, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

describe.each(['linedPaper', 'squaredPaper', 'dottedPaper', 'staffPaper'] as const)(
  '%s',
  (kind) => {
    test.each([30, 500])('is exactly %d mm long', async (lengthMm) => {
      const bitmap = await renderBlocks(...buildStripBlocks(kind, { length: String(lengthMm) }));

      expect(bitmap.rowCount).toBe(lengthMm * DOTS_PER_MM);
    });

    test('has side margins that differ by at most one dot', async () => {
      const { left, right } = getInkBounds(
        await renderBlocks(...buildStripBlocks(kind, { spacing: '7' })),
      );

      expect(Math.abs(left - (STRIP_WIDTH_DOTS - right))).toBeLessThanOrEqual(1);
    });
  },
);

test('5 mm squares have lines of 2 dots every 40 dots', async () => {
  const bitmap = await renderBlocks(...buildStripBlocks('squaredPaper', { spacing: '5' }));
  const { left, top } = getInkBounds(bitmap);

  const row = Array.from({ length: 362 }, (_, x) => Number(isDotBlack(bitmap, left + x, top + 10)));

  expect(row.join('')).toBe(`11${`${'0'.repeat(38)}11`.repeat(9)}`);
});
