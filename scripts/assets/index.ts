import { buildFonts } from './buildFonts';
import { buildStrokeOutlines } from './buildStrokeOutlines';
import { buildPdfRenderer } from './buildPdfRenderer';
import { copyBrowserAssets } from './copyBrowserAssets';

/** Builds every git-ignored asset that is derived from an npm package. */
async function buildAssets(): Promise<void> {
  await copyBrowserAssets();
  await buildFonts();
  await buildStrokeOutlines();
  await buildPdfRenderer();
}

void buildAssets();
