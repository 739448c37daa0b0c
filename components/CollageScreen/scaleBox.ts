import type { Box } from '@/types/shape';

/** Returns the style that places `box`, which is in dots, at `scale` points per dot. */
export function scaleBox({ x, y, width, height }: Box, scale: number) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}
