import type { CropRect } from '@/types/photo';

import { clampNumber } from './clampNumber';

interface Size {
  width: number;
  height: number;
}

/** How a photo is placed in a cell. It stays valid when the cell's shape changes. */
export interface Framing {
  /** At 1 the photo just covers the cell. */
  zoom: number;
  /** The point at the cell's centre, in fractions of the photo's width and height. */
  centerX: number;
  centerY: number;
}

export const DEFAULT_FRAMING: Framing = { zoom: 1, centerX: 0.5, centerY: 0.5 };
export const MAX_ZOOM = 5;

/** Returns the part of `photo` that `cell` shows, which never extends beyond the photo. */
export function getFramedCrop(
  photo: Size,
  cell: Size,
  { zoom, centerX, centerY }: Framing,
): CropRect {
  'worklet';
  const scale = zoom * Math.max(cell.width / photo.width, cell.height / photo.height);
  const width = cell.width / (photo.width * scale);
  const height = cell.height / (photo.height * scale);
  return {
    x: clampNumber(centerX - width / 2, 0, 1 - width),
    y: clampNumber(centerY - height / 2, 0, 1 - height),
    width,
    height,
  };
}

/** Drags the photo by `deltaX` and `deltaY`, which are in the units of `cell`. */
export function panFraming(
  photo: Size,
  cell: Size,
  framing: Framing,
  deltaX: number,
  deltaY: number,
): Framing {
  'worklet';
  const { x, y, width, height } = getFramedCrop(photo, cell, framing);
  return {
    zoom: framing.zoom,
    centerX: x + width * (0.5 - deltaX / cell.width),
    centerY: y + height * (0.5 - deltaY / cell.height),
  };
}
