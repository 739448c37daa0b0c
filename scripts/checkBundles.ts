import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const BYTES_PER_MB = 1_000_000;
const MAX_TOTAL_SIZE_MB = 50;

const UNSHIPPED_SOURCE =
  /^\/(dev|test|e2e|scripts)\/|node_modules\/(canvaskit-wasm|sql\.js|tesseract\.js)\//;
const ENTRY_SOURCE = '/services/device/createDeviceServices.ts';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function getSizeMb(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size / BYTES_PER_MB;
}

/** Throws when a production export holds development code or exceeds its size limit. */
function checkBundle(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked`,
    );

  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);

  const bundleSizeMb = getSizeMb(bundle);
  const assetSizeMb = assets.reduce((sum, asset) => sum + getSizeMb(asset.path), 0);
  console.log(
    `${platform}: bundle ${bundleSizeMb.toFixed(1)} MB, assets ${assetSizeMb.toFixed(1)} MB`,
  );
  if (bundleSizeMb + assetSizeMb > MAX_TOTAL_SIZE_MB)
    throw new Error(`The ${platform} bundle and assets exceed ${MAX_TOTAL_SIZE_MB} MB`);
}

const { fileMetadata } = readJson('metadata.json') as {
  fileMetadata: Record<string, PlatformFiles>;
};
for (const platform of ['android', 'ios']) checkBundle(platform, fileMetadata[platform]);
