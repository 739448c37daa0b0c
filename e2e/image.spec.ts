import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { createLandscapeFiles, openPreview, readLiveStrip } from './support/imageAndTextTools';
import { printFromPreview } from './support/preview';

test('a rotated picture is still there after a restart', async ({ app }) => {
  await app.openRoute('/tools/image');
  await app.pickFiles('Choose a photo', createLandscapeFiles(1));
  await expect(app.getText('36 mm')).toBeVisible();
  await app.tapControl('Rotate');
  await expect(app.getText('64 mm')).toBeVisible();
  const expectedStrip = await readLiveStrip(app);
  await app.page.waitForFunction(() =>
    localStorage.getItem('slipwise:drafts')?.includes('"width":600'),
  );

  await app.openRoute('/tools/image');

  expect(await readLiveStrip(app)).toBe(expectedStrip);
});

test('a file that is not a picture gets a message', async ({ app }) => {
  await app.openRoute('/tools/image');

  await app.pickFiles('Choose a file', {
    name: 'broken.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });

  await expect(app.getText(app.t('errors.unreadable_image'))).toBeVisible();
});

test('Print all prints each strip of a split picture', async ({ app }) => {
  await app.openRoute('/tools/split');
  await connectFakePrinter(app);
  await app.pickFiles('Choose a photo', createLandscapeFiles(1));
  await app.tapControl('3 strips', 'radio');
  await openPreview(app);

  expect(await printFromPreview(app)).toHaveLength(3);
});

test('dragging a collage cell reframes its photo', async ({ app }) => {
  await app.openRoute('/tools/collage');
  await app.pickFiles('Add photos', createLandscapeFiles(3));
  const initialStrip = await readLiveStrip(app);
  const cell = app.getControl('Photo 2', 'checkbox');

  await cell.dragTo(cell, { targetPosition: { x: 10, y: 60 }, steps: 8 });

  await expect.poll(() => readLiveStrip(app)).not.toBe(initialStrip);
  await expect(cell).not.toBeChecked();
});
