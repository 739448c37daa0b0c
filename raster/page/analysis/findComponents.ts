import type { Bounds } from '../bounds';
import type { GrayImage } from '../../grayImage';
import { findRoot, mergeSets } from './disjointSets';

/** An 8-connected area of ink. */
export interface Component extends Bounds {
  /** Horizontal runs as triples of y, start x and exclusive end x, in image coordinates. */
  runs: number[];
  pixelCount: number;
  peakDarkness: number;
}

/** Finds the connected areas whose pixels are at least `threshold`, which must be positive. */
export function findComponents(
  { width, height, pixels }: GrayImage,
  threshold: number,
): Component[] {
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length >> 2);
  const rows: number[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  const peaks: number[] = [];
  const parents: number[] = [];
  let runCount = 0;
  let aboveIndex = 0;
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    const rowEnd = rowOffset + width;
    const firstRunIndex = runCount;
    for (let offset = rowOffset; offset < rowEnd; offset++) {
      if ((offset & 3) === 0) {
        // Most of a page is paper, which is skipped four pixels at a time.
        let wordIndex = offset >> 2;
        while (words[wordIndex] === 0 && offset < rowEnd) {
          wordIndex++;
          offset += 4;
        }
        if (offset >= rowEnd) break;
      }
      if (pixels[offset] < threshold) continue;
      const start = offset - rowOffset;
      let peak = 0;
      for (; offset < rowEnd; offset++) {
        const darkness = pixels[offset];
        if (darkness < threshold) break;
        if (darkness > peak) peak = darkness;
      }
      const end = offset - rowOffset;
      rows.push(y);
      starts.push(start);
      ends.push(end);
      peaks.push(peak);
      parents.push(runCount);
      while (aboveIndex < firstRunIndex && ends[aboveIndex] < start) aboveIndex++;
      for (let index = aboveIndex; index < firstRunIndex && starts[index] <= end; index++) {
        mergeSets(parents, index, runCount);
      }
      runCount++;
    }
    aboveIndex = firstRunIndex;
  }

  const components = new Map<number, Component>();
  for (let index = 0; index < runCount; index++) {
    const root = findRoot(parents, index);
    const y = rows[index];
    const left = starts[index];
    const right = ends[index];
    let component = components.get(root);
    if (!component) {
      component = { left, top: y, right, bottom: y, runs: [], pixelCount: 0, peakDarkness: 0 };
      components.set(root, component);
    }
    if (left < component.left) component.left = left;
    if (right > component.right) component.right = right;
    if (peaks[index] > component.peakDarkness) component.peakDarkness = peaks[index];
    component.bottom = y + 1;
    component.pixelCount += right - left;
    component.runs.push(y, left, right);
  }
  return [...components.values()];
}

export function touchesBorder({ runs }: Component, { width, height }: GrayImage): boolean {
  for (let index = 0; index < runs.length; index += 3) {
    const isOnEdgeRow = runs[index] === 0 || runs[index] === height - 1;
    if (isOnEdgeRow || runs[index + 1] === 0 || runs[index + 2] === width) return true;
  }
  return false;
}
