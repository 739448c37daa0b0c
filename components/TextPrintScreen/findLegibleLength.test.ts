import { rasterContextPromise } from '@/test/renderBlocks';
import { TEXT_STRIP_OPTIONS } from '@/test/textStripOptions';

import { findLegibleLength } from './findLegibleLength';

async function findLengthFor(characterCount: number) {
  const options = { ...TEXT_STRIP_OPTIONS, text: '字'.repeat(characterCount), lengthMm: 20 };
  return findLegibleLength(await rasterContextPromise, options);
}

test('a legible length is kept', async () => {
  expect(await findLengthFor(10)).toBe(20);
});

test('an illegible length gives the shortest one at 16 dots a character', async () => {
  // 20 lines of 50 characters take 100 mm, and the margins 3 mm.
  expect(await findLengthFor(1000)).toBe(103);
});

test('text that is illegible at 500 mm has no length', async () => {
  expect(await findLengthFor(5000)).toBeNull();
});
