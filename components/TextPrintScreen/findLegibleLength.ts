import type { RasterContext } from '@/raster/rasterContext';
import { fitsWithoutShrinking } from '@/raster/text/fitText';
import {
  buildFixedLengthShape,
  FIXED_LENGTH_RANGE_MM,
  type TextStripOptions,
} from '@/stripBuilders/buildTextStrip';
import { runInRenderScope, type RenderScope } from '@/raster/renderScope';
import { findFirstInteger } from '@/utils/findFirstInteger';
import { MIN_LEGIBLE_TEXT_SIZE } from '@/utils/stripGeometry';

/** Returns the shortest fixed length from `options.lengthMm` on that is legible, or null. */
export function findLegibleLength(
  context: RasterContext,
  options: TextStripOptions,
  signal?: AbortSignal,
): Promise<number | null> {
  async function searchLengths(scope: RenderScope): Promise<number | null> {
    const isLegible = (lengthMm: number) =>
      fitsWithoutShrinking(scope, {
        ...buildFixedLengthShape({ ...options, lengthMm }),
        size: MIN_LEGIBLE_TEXT_SIZE,
      });
    if (await isLegible(options.lengthMm)) return options.lengthMm;
    return findFirstInteger(options.lengthMm + 1, FIXED_LENGTH_RANGE_MM.max, isLegible);
  }
  return runInRenderScope(context, searchLengths, signal);
}
