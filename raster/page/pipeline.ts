import type { EraserStroke, PageSettings } from '@/types/page';
import type { CropRect } from '@/types/photo';

import { memoizeByContext, memoizeByValue } from '../cache';
import type { RasterContext } from '../rasterContext';
import { runInRenderScope } from '../renderScope';
import { analyzePage, type PageAnalysis } from './analysis/analyzePage';
import { eraseStrokes } from './ink/eraseStrokes';
import { extractInk, measurePenGains, type PenGains } from './ink/extractInk';
import { flattenPage } from './ink/flattenPage';

/** The strips with and without red ink are shown side by side. */
const CACHED_VARIANT_COUNT = 2;

type InkSettings = Pick<PageSettings, 'removeRedInk' | 'removeBlueInk' | 'eraserStrokes'>;

/** A flattened crop, with the cached results of the steps that follow. */
export interface LoadedPage {
  penGains: PenGains;
  analyzeInk: (settings: InkSettings) => Promise<PageAnalysis>;
}

/** Renders share these results, so each step has its own scope, which no render can abort. */
async function createLoadedPage(
  context: RasterContext,
  { uri, crop }: { uri: string; crop: CropRect },
): Promise<LoadedPage> {
  const page = await runInRenderScope(context, (scope) => flattenPage(scope, uri, crop));
  const penGains = measurePenGains(page);
  const getInk = memoizeByValue((gains: PenGains) => extractInk(page, gains), CACHED_VARIANT_COUNT);
  const getAnalysis = memoizeByValue(
    ({ gains, eraserStrokes }: { gains: PenGains; eraserStrokes: EraserStroke[] }) =>
      runInRenderScope(context, async ({ yieldIfDue }) => {
        const ink = eraseStrokes(getInk(gains), crop, eraserStrokes);
        await yieldIfDue();
        return analyzePage(ink, page.traits, yieldIfDue);
      }),
    CACHED_VARIANT_COUNT,
  );
  return {
    penGains,
    analyzeInk: ({ removeRedInk, removeBlueInk, eraserStrokes }) =>
      getAnalysis({
        gains: { red: removeRedInk ? penGains.red : 0, blue: removeBlueInk ? penGains.blue : 0 },
        eraserStrokes,
      }),
  };
}

const loadCachedPage = memoizeByContext(createLoadedPage, 1);

/** Only the most recent page is cached, so a long document holds one page's pixels at a time. */
export function loadPage(context: RasterContext, uri: string, crop: CropRect): Promise<LoadedPage> {
  return loadCachedPage(context, { uri, crop });
}
