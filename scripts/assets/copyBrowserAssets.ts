import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dev/public';

const PACKAGE_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz',
];

/** Copies the files that the browser preview loads by URL. */
export async function copyBrowserAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const packageFile of PACKAGE_FILES) {
    await copyFile(
      path.join('node_modules', packageFile),
      path.join(OUTPUT_DIRECTORY, path.basename(packageFile)),
    );
  }
}
