import { countBlackDots } from '@/test/bitmapInspection';

import type { AppDriver } from './support/AppDriver';
import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { openPreview, readLiveStrip } from './support/imageAndTextTools';
import { printFromPreview, readPreviewBitmaps } from './support/preview';
import { recognizeBitmapText } from './support/recognizeBitmapText';
import { drawEraserStroke, pickScanPhoto } from './support/scannerAndWebPage';

async function countPreviewDots(app: AppDriver): Promise<number> {
  await openPreview(app);
  const [bitmap] = await readPreviewBitmaps(app);
  await app.tapControl(app.t('common.back'));
  return countBlackDots(bitmap);
}

test.beforeEach(async ({ app }) => {
  await app.openRoute('/tools/scanner');
  await pickScanPhoto(app);
  await app.tapControl(app.t('scanner.next'));
});

test('a shadowed photo prints as a legible image', async ({ app }) => {
  await connectFakePrinter(app);
  await app.tapControl(app.t('pageCleanup.removeRed'), 'radio');
  await openPreview(app);

  const [printout] = await printFromPreview(app);

  expect(await recognizeBitmapText(printout)).toContain('opens at nine every morning');
});

test('recognized text can be copied, edited and printed', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await connectFakePrinter(app);
  await app.tapControl(app.t('scanner.outputs.text'), 'radio');
  await app.tapControl(app.t('scanner.scripts.latin'), 'radio');

  await app.getControl(app.t('scanner.copy')).click({ timeout: 120_000 });
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain('opens at nine');

  await app.fillField(app.t('scanner.text'), 'Closed on Sunday');
  await openPreview(app);
  const [printout] = await printFromPreview(app);
  expect(await recognizeBitmapText(printout)).toContain('Closed on Sunday');
});

test('the eraser removes ink, and undo restores it', async ({ app }) => {
  const originalDotCount = await countPreviewDots(app);

  await drawEraserStroke(app);
  await app.tapControl(app.t('common.done'));
  expect(await countPreviewDots(app)).toBeLessThan(0.9 * originalDotCount);

  await app.tapControl(new RegExp(app.t('pageCleanup.eraser.title')));
  await app.tapControl(app.t('common.undo'));
  await app.tapControl(app.t('common.done'));
  expect(await countPreviewDots(app)).toBe(originalDotCount);
});

test('the scan and its layout survive a restart', async ({ app }) => {
  await app.tapControl(app.t('pageLayout.names.sideways'), 'radio');
  await readLiveStrip(app);

  await app.openRoute('/tools/scanner');

  expect(await readLiveStrip(app)).toMatch(/^data:image/);
  await expect(app.getControl(app.t('pageLayout.names.sideways'), 'radio')).toBeChecked();
});
