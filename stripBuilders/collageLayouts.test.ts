import type { Box } from '@/types/shape';

import { listCollageLayouts } from './collageLayouts';

function doBoxesOverlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

describe.each([2, 3, 4, 5, 6])('%i photos', (photoCount) => {
  const layouts = listCollageLayouts(photoCount);

  test('have four layouts with one cell per photo', () => {
    expect(layouts.map(({ cells }) => cells.length)).toEqual(Array(4).fill(photoCount));
  });

  test('never overlap', () => {
    for (const { cells } of layouts) {
      for (const cell of cells)
        expect(cells.filter((other) => doBoxesOverlap(cell, other))).toEqual([cell]);
    }
  });

  test('cover the strip apart from margins and gaps', () => {
    for (const { cells, height } of layouts) {
      const areaWithGaps = cells.reduce(
        (sum, cell) => sum + (cell.width + 8) * (cell.height + 8),
        0,
      );
      expect(areaWithGaps).toBe(368 * (height - 16));
    }
  });
});
