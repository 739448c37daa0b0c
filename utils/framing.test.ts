import { DEFAULT_FRAMING, getFramedCrop, panFraming } from './framing';

const PHOTO = { width: 800, height: 400 };
const CELL = { width: 100, height: 100 };

test('a photo starts centred and just covering its cell', () => {
  expect(getFramedCrop(PHOTO, CELL, DEFAULT_FRAMING)).toEqual({
    x: 0.25,
    y: 0,
    width: 0.5,
    height: 1,
  });
});

test('zooming keeps the centre', () => {
  expect(getFramedCrop(PHOTO, CELL, { ...DEFAULT_FRAMING, zoom: 2 })).toEqual({
    x: 0.375,
    y: 0.25,
    width: 0.25,
    height: 0.5,
  });
});

test('a drag stops at the edge of the photo', () => {
  const framing = panFraming(PHOTO, CELL, DEFAULT_FRAMING, 900, 900);
  expect(getFramedCrop(PHOTO, CELL, framing)).toMatchObject({ x: 0, y: 0 });
});

test('a drag back from beyond the edge moves the photo at once', () => {
  const framing = panFraming(PHOTO, CELL, panFraming(PHOTO, CELL, DEFAULT_FRAMING, 900, 0), -25, 0);
  expect(getFramedCrop(PHOTO, CELL, framing).x).toBe(0.125);
});
