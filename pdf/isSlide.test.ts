import { isSlide } from './isSlide';

test.each([
  ['a 4:3 slide', 720 / 540, true],
  ['a 16:9 slide', 960 / 540, true],
  ['portrait A4', 595 / 842, false],
  ['a landscape A3 exam paper', 1191 / 842, false],
  ['landscape Letter', 792 / 612, false],
])('classifies %s', (_name, aspectRatio, expected) => {
  expect(isSlide(aspectRatio)).toBe(expected);
});
