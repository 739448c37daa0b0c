import type { Bounds } from '../bounds';
import type { GrayImage } from '../../grayImage';
import { mergeSets } from './disjointSets';

/** An 8-connected area of ink. */
export interface Component extends Bounds {
  /** Horizontal runs as triples of y, start x and exclusive end x, in image coordinates. */
  runs: number[];
  pixelCount: number;
  peakDarkness: number;
}

/** Parallel arrays in raster order. `parents` links each run to an earlier one that it touches. */
interface Runs {
  rows: number[];
  starts: number[];
  ends: number[];
  peaks: number[];
  parents: number[];
}

function findRuns({ width, height, pixels }: GrayImage, threshold: number): Runs {
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length >> 2);
  const runs: Runs = { rows: [], starts: [], ends: [], peaks: [], parents: [] };
  const { rows, starts, ends, peaks, parents } = runs;
  let runCount = 0;
  let aboveIndex = 0;
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    const rowEnd = rowOffset + width;
    const firstRunIndex = runCount;
    for (let offset = rowOffset; offset < rowEnd; offset++) {
      if ((offset & 3) === 0) {
        // Most of a page is paper, which is skipped four pixels at a time.
        while (words[offset >> 2] === 0 && offset < rowEnd) offset += 4;
        if (offset >= rowEnd) break;
      }
      let peak = pixels[offset];
      if (peak < threshold) continue;
      const start = offset - rowOffset;
      while (++offset < rowEnd) {
        const darkness = pixels[offset];
        if (darkness < threshold) break;
        if (darkness > peak) peak = darkness;
      }
      const end = offset - rowOffset;
      rows[runCount] = y;
      starts[runCount] = start;
      ends[runCount] = end;
      peaks[runCount] = peak;
      let parent = runCount;
      while (aboveIndex < firstRunIndex && ends[aboveIndex] < start) aboveIndex++;
      for (let index = aboveIndex; index < firstRunIndex && starts[index] <= end; index++) {
        if (parent === runCount) parent = parents[index];
        else mergeSets(parents, parent, index);
      }
      parents[runCount++] = parent;
    }
    aboveIndex = firstRunIndex;
  }
  return runs;
}

/** Finds the connected areas whose pixels are at least `threshold`, which must be positive. */
export function findComponents(image: GrayImage, threshold: number): Component[] {
  const { rows, starts, ends, peaks, parents } = findRuns(image, threshold);
  const components: Component[] = [];
  const labels = new Int32Array(parents.length);
  for (let index = 0; index < parents.length; index++) {
    const y = rows[index];
    const left = starts[index];
    const right = ends[index];
    if (parents[index] === index) {
      labels[index] = components.length;
      components.push({ left, top: y, right, bottom: y, runs: [], pixelCount: 0, peakDarkness: 0 });
    } else {
      labels[index] = labels[parents[index]];
    }
    const component = components[labels[index]];
    if (left < component.left) component.left = left;
    if (right > component.right) component.right = right;
    if (peaks[index] > component.peakDarkness) component.peakDarkness = peaks[index];
    component.bottom = y + 1;
    component.pixelCount += right - left;
    component.runs.push(y, left, right);
  }
  return components;
}

export function touchesBorder({ runs }: Component, { width, height }: GrayImage): boolean {
  for (let index = 0; index < runs.length; index += 3) {
    const isOnEdgeRow = runs[index] === 0 || runs[index] === height - 1;
    if (isOnEdgeRow || runs[index + 1] === 0 || runs[index + 2] === width) return true;
  }
  return false;
}
