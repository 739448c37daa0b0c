import fc from 'fast-check';

import { countBlackDots } from '@/test/bitmapInspection';
import { convertToRgba, ditherRgba, thresholdRgba } from '@/test/referenceBinarizers';
import { DITHER_STYLES } from '@/types/picture';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import { createBinarizer, type Binarizer } from './binarize';
import { createBitmap, unpackBitmap } from './bitmap';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 20 };
const PIXEL_COUNT = 11 * STRIP_WIDTH_DOTS;
const grayRows = fc.uint8Array({ minLength: PIXEL_COUNT, maxLength: PIXEL_COUNT });

function binarizeRows(binarize: Binarizer, gray: Uint8Array) {
  const bitmap = createBitmap(gray.length / STRIP_WIDTH_DOTS);
  binarize(gray, bitmap.bytes);
  return bitmap;
}

function measureBlackShare(binarize: Binarizer, luma: number): number {
  const gray = new Uint8Array(64 * STRIP_WIDTH_DOTS).fill(luma);
  return countBlackDots(binarizeRows(binarize, gray)) / gray.length;
}

test.each([
  ['none', thresholdRgba],
  ['floydSteinberg', ditherRgba],
] as const)('%s equals its textbook version bit for bit', (ditherStyle, runReference) => {
  fc.assert(
    fc.property(grayRows, (gray) => {
      const { bytes } = binarizeRows(createBinarizer(ditherStyle), gray);
      expect(bytes).toEqual(runReference(convertToRgba(gray)));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(DITHER_STYLES)('%s leaves no seam between bands', (ditherStyle) => {
  fc.assert(
    fc.property(grayRows, fc.integer({ min: 1, max: 10 }), (gray, firstRowCount) => {
      const binarize = createBinarizer(ditherStyle);
      const offset = firstRowCount * STRIP_WIDTH_DOTS;
      const bands = [gray.subarray(0, offset), gray.subarray(offset)];
      expect(bands.flatMap((band) => [...binarizeRows(binarize, band).bytes])).toEqual([
        ...binarizeRows(createBinarizer(ditherStyle), gray).bytes,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(DITHER_STYLES)('%s leaves a black and white picture unchanged', (ditherStyle) => {
  const bitmap = { rowCount: 16, bytes: new Uint8Array(768).map((_, index) => index) };
  expect(binarizeRows(createBinarizer(ditherStyle), unpackBitmap(bitmap))).toEqual(bitmap);
});

test.each(['floydSteinberg', 'bayer', 'halftone'] as const)('%s keeps tones', (ditherStyle) => {
  for (const luma of [32, 128, 200]) {
    expect(measureBlackShare(createBinarizer(ditherStyle), luma)).toBeCloseTo(1 - luma / 255, 1);
  }
});

test('atkinson keeps mid-gray and clears highlights', () => {
  expect(measureBlackShare(createBinarizer('atkinson'), 128)).toBeCloseTo(0.5, 1);
  expect(measureBlackShare(createBinarizer('atkinson'), 230)).toBe(0);
});
