import fc from 'fast-check';

import { FULL_CROP } from '@/types/photo';

import { dragCrop } from './cropGeometry';

const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const TOLERANCE = { x: 0.05, y: 0.05 };

test('dragging a corner resizes both axes', () => {
  expect(dragCrop(CROP, { x: 0.25, y: 0.75 }, { x: 0.125, y: 1 }, TOLERANCE)).toEqual({
    x: 0.125,
    y: 0.25,
    width: 0.625,
    height: 0.75,
  });
});

test('dragging an edge resizes one axis', () => {
  expect(dragCrop(CROP, { x: 0.5, y: 0.75 }, { x: 0.75, y: 0.5 }, TOLERANCE)).toEqual({
    ...CROP,
    height: 0.25,
  });
});

test('dragging the interior moves the crop up to the border', () => {
  expect(dragCrop(CROP, { x: 0.5, y: 0.5 }, { x: 1, y: 0.375 }, TOLERANCE)).toEqual({
    ...CROP,
    x: 0.5,
    y: 0.125,
  });
});

test('dragging across an uncropped photo draws a crop', () => {
  expect(dragCrop(FULL_CROP, { x: 0.75, y: 0.75 }, { x: 0.25, y: 0.25 }, TOLERANCE)).toEqual(CROP);
});

test('any sequence of drags leaves a non-empty crop inside the photo', () => {
  const position = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  const point = fc.record({ x: position, y: position });
  fc.assert(
    fc.property(fc.array(fc.tuple(point, point)), (drags) => {
      const { x, y, width, height } = drags.reduce(
        (crop, [from, to]) => dragCrop(crop, from, to, TOLERANCE),
        FULL_CROP,
      );
      expect(Math.min(x, y)).toBeGreaterThan(-1e-9);
      expect(Math.min(width, height)).toBeGreaterThan(0.01);
      expect(Math.max(x + width, y + height)).toBeLessThan(1 + 1e-9);
    }),
    { seed: 1 },
  );
});
