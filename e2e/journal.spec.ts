import { countBlackDots, getInkBounds } from '@/test/bitmapInspection';

import type { AppDriver } from './support/AppDriver';
import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { createLandscapeFiles } from './support/imageAndTextTools';
import { previewSticker } from './support/journal';
import { printFromPreview, readPreviewBitmaps } from './support/preview';

async function startNote(app: AppDriver, text: string): Promise<void> {
  await app.openRoute('/tools/notes');
  await app.tapControl('New note');
  await app.fillField('Text', text);
}

async function readNoteBitmap(app: AppDriver) {
  await app.tapControl('Preview');
  const [bitmap] = await readPreviewBitmaps(app);
  await app.tapControl('Back');
  return bitmap;
}

test('a note with text, a picture and a sticker prints the same after a restart', async ({
  app,
}) => {
  await startNote(app, 'Saturday hike');
  await app.pickFiles('Add picture', createLandscapeFiles(1));
  await app.getControl('Picture').waitFor();
  await app.tapControl('Library');
  await app.tapControl('😎');
  const expectedBitmap = await readNoteBitmap(app);

  await app.openRoute('/tools/notes');
  await connectFakePrinter(app);
  await app.tapControl(/Saturday hike \[Picture\] 😎/);
  await app.tapControl('Preview');

  expect(await printFromPreview(app)).toEqual([expectedBitmap]);
});

test('bold and alignment reach the strip', async ({ app }) => {
  await startNote(app, 'Hello');
  const plainBitmap = await readNoteBitmap(app);

  await app.tapControl('Bold', 'checkbox');
  await app.tapControl('Align centre');
  await app.tapControl('Align right');

  const styledBitmap = await readNoteBitmap(app);
  expect(countBlackDots(styledBitmap)).toBeGreaterThan(1.2 * countBlackDots(plainBitmap));
  expect(getInkBounds(styledBitmap).left).toBeGreaterThan(280);
});

test('Undo reverts a reordering', async ({ app }) => {
  await startNote(app, 'first');
  await app.tapControl('Add text');
  await app.fillField('Text', 'second');
  const lastField = app.getControl('Text', 'textbox');
  await app.tapControl('Move up');
  await expect(lastField).toHaveValue('first');

  await app.tapControl('Undo');

  await expect(lastField).toHaveValue('second');
});

test('a typed poem is inserted into a new note from the library', async ({ app }) => {
  await app.openRoute('/materials?kind=poem');
  await app.tapControl('Write a poem');
  await app.fillField('Lines', 'Rain on the roof');
  await app.tapControl('Save');

  await app.tapControl(/Rain on the roof/);
  await app.tapControl('Add to note');
  await app.tapControl('New note');

  await expect(app.getControl('Text', 'textbox')).toHaveValue('Rain on the roof');
});

test('a strip that was saved as a material previews again dot for dot', async ({ app }) => {
  await app.openRoute('/materials?kind=emoji');
  await previewSticker(app);
  const expectedBitmaps = await readPreviewBitmaps(app);
  await app.tapControl('Save as material');
  await app.getText('Saved to your materials').waitFor();
  await app.tapControl('Back');

  await app.tapControl('Images', 'radio');
  await app.tapControl('Image 1');
  await app.tapControl('Preview');

  expect(await readPreviewBitmaps(app)).toEqual(expectedBitmaps);
});

test('an image is deleted from the library after a confirmation', async ({ app }) => {
  await app.openRoute('/materials');
  await app.pickFiles('Add images', createLandscapeFiles(1));
  await app.tapControl('Image 1');

  await app.tapControl('Delete from my library');
  await app.tapControl('Delete');

  await expect(app.getText('Keep your favourite images')).toBeVisible();
});
