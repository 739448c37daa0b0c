import type { GrayImage } from '../../grayImage';
import { type Component, findComponents } from '../analysis/findComponents';
import { getCenterX, getCenterY, getHeight, getWidth, padBounds } from '../bounds';
import { getQuantile } from '../statistics';

/** How much darker than its surroundings a filled area is, from 0 to 255. */
const MIN_DEPTH = 30;
const MIN_PANEL_DEPTH = 140;
const MIN_BACKDROP_LEVEL = 80;
/** The distance in pixels over which the edge of a filled area reaches its full depth. */
const EDGE_WIDTH = 2;
/** Each pair of scans follows a shadow around two more corners. */
const SCAN_PAIR_COUNT = 2;

/** Raises every dark area that is not connected to the border to the level around it. */
function fillHoles({ width, height, pixels }: GrayImage): Uint8Array {
  const levels = pixels.slice();
  for (let y = 1; y < height - 1; y++) levels.fill(255, y * width + 1, (y + 1) * width - 1);

  function propagateLevels(startIndex: number, endIndex: number, step: number): void {
    const rowStep = step * width;
    for (let index = startIndex; index !== endIndex; index += step) {
      const floor = pixels[index];
      let level = levels[index];
      if (level === floor) continue;
      const horizontal = levels[index - step];
      const vertical = levels[index - rowStep];
      if (horizontal < level) level = horizontal;
      if (vertical < level) level = vertical;
      levels[index] = level > floor ? level : floor;
    }
  }

  for (let count = 0; count < SCAN_PAIR_COUNT; count++) {
    propagateLevels(0, pixels.length, 1);
    propagateLevels(pixels.length - 1, -1, -1);
  }
  return levels;
}

function hasSharpEdge({ runs, peakDarkness }: Component, { width, pixels }: GrayImage): boolean {
  let totalStep = 0;
  for (let index = 0; index < runs.length; index += 3) {
    const start = runs[index] * width + runs[index + 1];
    const last = runs[index] * width + runs[index + 2] - 1;
    totalStep += pixels[Math.min(start + 1, last)] - pixels[start - EDGE_WIDTH];
    totalStep += pixels[Math.max(last - 1, start)] - pixels[last + EDGE_WIDTH];
  }
  const meanStep = totalStep / ((2 * runs.length) / 3);
  return meanStep > Math.max(0.8 * MIN_DEPTH, 0.3 * peakDarkness);
}

/**
 * Finds shaded shapes, pictures and very thick strokes in the luma of a page's background. Unlike
 * a shadow, they have a sharp edge and do not reach the border.
 */
export function findFilledAreas(luma: GrayImage): Component[] {
  const levels = fillHoles(luma);
  const { pixels } = luma;
  const depths = new Uint8Array(pixels.length);
  for (let index = 0; index < depths.length; index++) {
    const level = levels[index];
    if (level !== pixels[index]) depths[index] = 255 - (255 * pixels[index]) / level;
  }
  const depthImage = { ...luma, pixels: depths };
  return findComponents(depthImage, MIN_DEPTH).filter((area) => hasSharpEdge(area, depthImage));
}

/**
 * Finds the banners and pictures that reach the border of a digital page. A scan with pure white
 * paper can still have a shadow there, which is paler or is not a sharp rectangle.
 */
export function findPanels(luma: GrayImage, paperLevel: number): Component[] {
  const { width, height, pixels } = luma;
  const depths = new Uint8Array(pixels.length);
  for (let index = 0; index < depths.length; index++) {
    if (pixels[index] < paperLevel) depths[index] = paperLevel - pixels[index];
  }
  return findComponents({ width, height, pixels: depths }, MIN_DEPTH).filter((area) => {
    const x = Math.floor(getCenterX(area));
    const y = Math.floor(getCenterY(area));
    const { left, top, right, bottom } = padBounds(area, EDGE_WIDTH);
    const outsideDepths = [
      left >= 0 ? depths[y * width + left] : 0,
      right < width ? depths[y * width + right] : 0,
      top >= 0 ? depths[top * width + x] : 0,
      bottom < height ? depths[bottom * width + x] : 0,
    ];
    return (
      area.peakDarkness > MIN_PANEL_DEPTH &&
      area.pixelCount > 0.85 * getWidth(area) * getHeight(area) &&
      Math.max(...outsideDepths) < MIN_DEPTH / 2
    );
  });
}

/**
 * Tests for an even fill under dark text, such as a chat bubble, which reads best as paper. The
 * shading of a diagram differs by its outline. `thumbnail` is the page at the size of `luma`.
 */
export function isTextBackdrop(
  { runs }: Component,
  luma: GrayImage,
  thumbnail: GrayImage,
): boolean {
  const levels: number[] = [];
  let inkCount = 0;
  let outlinedRunCount = 0;
  for (let index = 0; index < runs.length; index += 3) {
    const start = runs[index] * luma.width + runs[index + 1];
    const end = runs[index] * luma.width + runs[index + 2];
    const edgeLevel = Math.min(thumbnail.pixels[start], thumbnail.pixels[start + 1]);
    if (edgeLevel < 0.9 * luma.pixels[start + EDGE_WIDTH]) outlinedRunCount++;
    for (let offset = start + EDGE_WIDTH; offset < end - EDGE_WIDTH; offset += 3) {
      levels.push(luma.pixels[offset]);
      if (thumbnail.pixels[offset] < 0.75 * luma.pixels[offset]) inkCount++;
    }
  }
  return (
    outlinedRunCount < (0.3 * runs.length) / 3 &&
    inkCount > 0.03 * levels.length &&
    getQuantile(levels, 0.5) > MIN_BACKDROP_LEVEL &&
    getQuantile(levels, 0.85) - getQuantile(levels, 0.15) < MIN_DEPTH / 3
  );
}

/** Overwrites each row of `areas` in `rgba` with the paper colour beside it. */
export function replaceWithPaper(rgba: Uint8Array, luma: GrayImage, areas: Component[]): void {
  const colors = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  for (const { runs } of areas) {
    for (let index = 0; index < runs.length; index += 3) {
      const before = runs[index] * luma.width + runs[index + 1] - EDGE_WIDTH;
      const after = runs[index] * luma.width + runs[index + 2] - 1 + EDGE_WIDTH;
      colors.fill(
        colors[luma.pixels[before] > luma.pixels[after] ? before : after],
        before + 1,
        after,
      );
    }
  }
}
