import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { RasterContext } from '@/raster/rasterContext';
import { runInRenderScope } from '@/raster/renderScope';
import { createNodeRasterContext } from '@/test/nodeRasterContext';

const UPSCALE_FACTOR = 3;

const manifestSchema = z.array(
  z.object({ file: z.string(), language: z.string(), expectedText: z.string().nullable() }),
);

function upscaleImage(context: RasterContext, imagePath: string): Promise<Uint8Array> {
  return runInRenderScope(context, async ({ trackObject }) => {
    const image = trackObject(await context.loadImage(imagePath));
    const surface = trackObject(
      context.createSurface(UPSCALE_FACTOR * image.width(), UPSCALE_FACTOR * image.height()),
    );
    surface.getCanvas().scale(UPSCALE_FACTOR, UPSCALE_FACTOR);
    surface.getCanvas().drawImageCubic(image, 0, 0, 1 / 3, 1 / 3);
    return trackObject(surface.makeImageSnapshot()).encodeToBytes();
  });
}

function recognizeText(png: Uint8Array, language: string): string {
  const model = language === 'zh' ? 'chi_sim' : 'eng';
  return execFileSync('tesseract', ['stdin', 'stdout', '--psm', '6', '-l', model], {
    input: png,
    encoding: 'utf8',
    stdio: ['pipe', 'pipe', 'ignore'],
    env: { ...process.env, OMP_THREAD_LIMIT: '1' },
  });
}

/** Returns 1 - edit distance / length over letters and digits. Text around the match is free. */
function computeAccuracy(expectedText: string, actualText: string): number {
  const [expected, actual] = [expectedText, actualText].map(
    (text) => text.match(/[\p{L}\p{N}]/gu) ?? [],
  );
  let distances = Array.from({ length: actual.length + 1 }, () => 0);
  expected.forEach((expectedCharacter, expectedIndex) => {
    const nextDistances = [expectedIndex + 1];
    actual.forEach((actualCharacter, index) => {
      const substitution = distances[index] + (actualCharacter === expectedCharacter ? 0 : 1);
      nextDistances.push(
        Math.min(substitution, distances[index + 1] + 1, nextDistances[index] + 1),
      );
    });
    distances = nextDistances;
  });
  return 1 - Math.min(...distances) / expected.length;
}

async function scorePages(stripDirectory: string, manifestPath: string): Promise<void> {
  const context = await createNodeRasterContext();
  const manifest = manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  const accuracies: number[] = [];
  for (const { file, language, expectedText } of manifest) {
    if (expectedText === null) continue;
    const png = await upscaleImage(
      context,
      path.join(stripDirectory, `${path.parse(file).name}.png`),
    );
    const accuracy = computeAccuracy(expectedText, recognizeText(png, language));
    accuracies.push(accuracy);
    console.log(`${(100 * accuracy).toFixed(1)}%\t${file}`);
  }
  const mean = accuracies.reduce((total, accuracy) => total + accuracy, 0) / accuracies.length;
  console.log(`${(100 * mean).toFixed(1)}%\tmean of ${accuracies.length}`);
}

const paths = process.argv.slice(2);
if (paths.length === 2) {
  void scorePages(paths[0], paths[1]);
} else {
  console.error('Usage: npm run score:page -- <stripDirectory> <manifestPath>');
  process.exitCode = 2;
}
