import type { AffineMatrix } from '@/types/shape';

/** Returns the transform that applies `inner` and then `outer`. */
export function multiplyMatrices(outer: AffineMatrix, inner: AffineMatrix): AffineMatrix {
  const [a, b, c, d, e, f] = outer;
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    a * inner[4] + c * inner[5] + e,
    b * inner[4] + d * inner[5] + f,
  ];
}

export function createTranslation(x: number, y: number): AffineMatrix {
  return [1, 0, 0, 1, x, y];
}

/** Returns the row-major 3 × 3 form that Skia takes. */
export function toSkiaMatrix([a, b, c, d, e, f]: AffineMatrix): number[] {
  return [a, c, e, b, d, f, 0, 0, 1];
}
