import path from 'node:path';

import { countRows, createBitmap } from '@/raster/bitmap';
import { UnreadableImageError } from '@/raster/rasterContext';
import { renderStrip } from '@/raster/renderStrip';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';
import { createNodeRasterContext } from '@/test/nodeRasterContext';
import { writeBitmapPng } from '@/test/writeBitmapPng';
import type { MonoBitmap } from '@/types/bitmap';
import { DEFAULT_PAGE_SETTINGS } from '@/types/page';
import { STRIP_MARGIN_DOTS } from '@/utils/stripGeometry';

const SETTINGS = { ...DEFAULT_PAGE_SETTINGS, removeRedInk: true };

/** A blank page has no jobs, and becomes a strip of its margins. */
function joinJobs(jobs: MonoBitmap[]): MonoBitmap {
  if (jobs.length === 0) return createBitmap(2 * STRIP_MARGIN_DOTS);
  return { rowCount: countRows(jobs), bytes: Buffer.concat(jobs.map((job) => job.bytes)) };
}

async function renderPages(outputDirectory: string, imagePaths: string[]): Promise<void> {
  const context = await createNodeRasterContext();
  for (const imagePath of imagePaths) {
    try {
      const jobs = await renderStrip(context, buildPageStrip(imagePath, SETTINGS));
      const outputPath = path.join(outputDirectory, `${path.parse(imagePath).name}.png`);
      writeBitmapPng(joinJobs(jobs), outputPath);
      console.log(outputPath);
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
      console.error(error.message);
      process.exitCode = 1;
    }
  }
}

// npm runs a script in the package root, and stores the caller's directory in INIT_CWD.
const paths = process.argv
  .slice(2)
  .map((argument) => path.resolve(process.env.INIT_CWD ?? '', argument));
if (paths.length < 2) {
  console.error('Usage: npm run render:page -- <outputDirectory> <imagePath>…');
  process.exitCode = 2;
} else {
  void renderPages(paths[0], paths.slice(1));
}
