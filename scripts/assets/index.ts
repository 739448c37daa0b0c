import { buildFonts } from './buildFonts';
import { copyBrowserAssets } from './copyBrowserAssets';

/** Builds every git-ignored asset that is derived from an npm package. */
async function buildAssets(): Promise<void> {
  await copyBrowserAssets();
  await buildFonts();
}

void buildAssets();
