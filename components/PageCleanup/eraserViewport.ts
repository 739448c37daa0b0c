import type { Point } from '@/components/Photo/cropGeometry';
import type { CropRect, Photo } from '@/types/photo';
import type { Box } from '@/types/shape';
import { clampNumber } from '@/utils/clampNumber';

const MAX_ZOOM = 8;

type Size = Pick<Box, 'width' | 'height'>;

/** Centres a side that fits in the view, and keeps a longer one covering it. */
function constrainOffset(offset: number, length: number, viewLength: number): number {
  return length <= viewLength
    ? (viewLength - length) / 2
    : clampNumber(offset, viewLength - length, 0);
}

/** Returns the frame in which the whole crop is visible. */
export function getFittedFrame(photo: Photo, crop: CropRect, view: Size): Box {
  const cropWidth = crop.width * photo.width;
  const cropHeight = crop.height * photo.height;
  const scale = Math.min(view.width / cropWidth, view.height / cropHeight);
  const width = cropWidth * scale;
  const height = cropHeight * scale;
  return { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height };
}

/** Scales `frame` by `scale` about `focus`, then moves it by `translation`. */
export function transformFrame(
  frame: Box,
  view: Size,
  scale: number,
  focus: Point,
  translation: Point,
): Box {
  const minScale = Math.min(view.width / frame.width, view.height / frame.height);
  const factor = clampNumber(scale, minScale, MAX_ZOOM * minScale);
  const width = frame.width * factor;
  const height = frame.height * factor;
  return {
    x: constrainOffset(focus.x + (frame.x - focus.x) * factor + translation.x, width, view.width),
    y: constrainOffset(focus.y + (frame.y - focus.y) * factor + translation.y, height, view.height),
    width,
    height,
  };
}

/** Converts a touch to fractions of the uncropped photo, rounded to keep stored strokes small. */
export function toPhotoPoint(touch: Point, frame: Box, crop: CropRect): Point {
  const roundFraction = (fraction: number) => Math.round(fraction * 10_000) / 10_000;
  return {
    x: roundFraction(crop.x + (crop.width * (touch.x - frame.x)) / frame.width),
    y: roundFraction(crop.y + (crop.height * (touch.y - frame.y)) / frame.height),
  };
}
