import type { EraserStroke } from '@/types/page';
import type { CropRect } from '@/types/photo';

import type { GrayImage } from '../../grayImage';

function eraseDisc(ink: GrayImage, centerX: number, centerY: number, radius: number): void {
  const endY = Math.min(ink.height, centerY + radius);
  for (let y = Math.max(0, Math.ceil(centerY - radius)); y < endY; y++) {
    const halfWidth = Math.sqrt(radius ** 2 - (y - centerY) ** 2);
    const startX = Math.max(0, Math.round(centerX - halfWidth));
    const endX = Math.min(ink.width, Math.round(centerX + halfWidth));
    if (startX < endX) ink.pixels.fill(0, y * ink.width + startX, y * ink.width + endX);
  }
}

/** Returns `ink`, which shows the `crop` of a photo, without the pixels under `strokes`. */
export function eraseStrokes(ink: GrayImage, crop: CropRect, strokes: EraserStroke[]): GrayImage {
  if (strokes.length === 0) return ink;
  const erasedInk = { ...ink, pixels: ink.pixels.slice() };
  const photoWidth = ink.width / crop.width;
  const photoHeight = ink.height / crop.height;
  for (const stroke of strokes) {
    const radius = Math.max(1, (stroke.width * photoWidth) / 2);
    const points = stroke.points.map(({ x, y }) => ({
      x: (x - crop.x) * photoWidth,
      y: (y - crop.y) * photoHeight,
    }));
    points.forEach((end, index) => {
      const start = points[Math.max(0, index - 1)];
      const deltaX = end.x - start.x;
      const deltaY = end.y - start.y;
      const stepCount = Math.max(1, Math.ceil((3 * Math.hypot(deltaX, deltaY)) / radius));
      for (let step = 1; step <= stepCount; step++) {
        const progress = step / stepCount;
        eraseDisc(erasedInk, start.x + deltaX * progress, start.y + deltaY * progress, radius);
      }
    });
  }
  return erasedInk;
}
