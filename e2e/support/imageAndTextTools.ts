import { createPng } from '@/test/createPngUri';

import type { AppDriver } from './AppDriver';
import { waitForPreview } from './preview';

/** Draws a sun over three ridges; `variant` moves them. */
function getLandscapeLuma(x: number, y: number, variant: number): number {
  const getRidgeY = (index: number) =>
    230 +
    95 * index +
    45 * Math.sin(x / (70 + 30 * index) + 2 * index + variant) +
    12 * Math.sin(x / 23 + index);
  const ridgeIndex = [2, 1, 0].find((index) => y > getRidgeY(index));
  if (ridgeIndex !== undefined) return 120 - 50 * ridgeIndex + (y - getRidgeY(ridgeIndex)) / 2;
  return Math.hypot(x - 180 - 85 * variant, y - 130) < 60 ? 255 : 160 + y / 3.5;
}

export function createLandscapeFiles(count: number) {
  return Array.from({ length: count }, (_, variant) => ({
    name: `landscape-${variant}.png`,
    mimeType: 'image/png',
    buffer: createPng(800, 600, (x, y) => getLandscapeLuma(x, y, variant)),
  }));
}

export async function openPreview(app: AppDriver): Promise<void> {
  await app.tapControl(app.t('common.preview'));
  await waitForPreview(app);
}

/** Waits until the editor's strip is current, and returns the PNG data URI of its first band. */
export async function readLiveStrip(app: AppDriver): Promise<string | null> {
  return app.page
    .locator('[data-testid=live-strip]:not([aria-busy=true]) img')
    .first()
    .getAttribute('src');
}

/** Fills the open Text Print screen, in any mode, and ends on Print Preview. */
export async function previewText(app: AppDriver, text = 'Hello 你好'): Promise<void> {
  await app.fillField(app.t('textPrint.text'), text);
  await openPreview(app);
}

/** Fills the open Image or Split screen and ends on Print Preview. */
export async function previewImage(app: AppDriver): Promise<void> {
  await app.pickFiles(app.t('photo.choosePhoto'), createLandscapeFiles(1));
  await openPreview(app);
}

/** Fills the open Collage screen and ends on Print Preview. */
export async function previewCollage(app: AppDriver): Promise<void> {
  await app.pickFiles(app.t('image.addPhotos'), createLandscapeFiles(3));
  await openPreview(app);
}
