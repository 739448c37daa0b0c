import { getFittedFrame, toPhotoPoint, transformFrame } from './eraserViewport';

const VIEW = { width: 300, height: 300 };
const CROP = { x: 0.5, y: 0, width: 0.5, height: 1 };
const FRAME = getFittedFrame({ uri: '', width: 2000, height: 1000 }, CROP, VIEW);
const ORIGIN = { x: 0, y: 0 };

it('converts a touch to a position in the uncropped photo', () => {
  expect(toPhotoPoint({ x: 150, y: 75 }, FRAME, CROP)).toEqual({ x: 0.75, y: 0.25 });
});

it('keeps the point under the fingers while zooming', () => {
  const focus = { x: 90, y: 210 };
  const zoomedFrame = transformFrame(FRAME, VIEW, 3, focus, ORIGIN);

  expect(toPhotoPoint(focus, zoomedFrame, CROP)).toEqual(toPhotoPoint(focus, FRAME, CROP));
});

it('cannot shrink the crop or move it out of view', () => {
  expect(transformFrame(FRAME, VIEW, 0.2, ORIGIN, { x: 500, y: -500 })).toEqual(FRAME);
});
