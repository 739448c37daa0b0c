import type { PageAnalysis } from '@/raster/page/analysis/analyzePage';
import type { Word } from '@/raster/page/analysis/buildTextLine';
import { loadPage } from '@/raster/page/pipeline';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';
import type { MonoBitmap } from '@/types/bitmap';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';

import { drawPageFixture, type DrawnPage, type PageFixture } from './pageFixtures';
import { rasterContextPromise, renderDocument } from './renderBlocks';

export function renderPageUri(
  uri: string,
  settings?: Partial<PageSettings>,
): Promise<MonoBitmap[]> {
  return renderDocument(buildPageStrip(uri, { ...DEFAULT_PAGE_SETTINGS, ...settings }));
}

export async function renderFixture(
  fixture: PageFixture,
  settings?: Partial<PageSettings>,
): Promise<MonoBitmap[]> {
  const { uri } = await drawPageFixture(await rasterContextPromise, fixture);
  return renderPageUri(uri, settings);
}

/** Returns the analysis of a fixture with its words in reading order and its drawn characters. */
export async function analyzeFixture(
  fixture: PageFixture,
): Promise<PageAnalysis & DrawnPage & { words: Word[] }> {
  const context = await rasterContextPromise;
  const drawnPage = await drawPageFixture(context, fixture);
  const { analyzeInk } = await loadPage(context, drawnPage.uri, DEFAULT_PAGE_SETTINGS.crop);
  const analysis = await analyzeInk(DEFAULT_PAGE_SETTINGS);
  const words = analysis.elements
    .flatMap((element) => (element.type === 'paragraph' ? element.lines : []))
    .flatMap((line) => line.words);
  return { ...analysis, ...drawnPage, words };
}
