import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { createLandscapeFiles } from '../support/imageAndTextTools';
import { waitForPreview } from '../support/preview';
import { saveScreenshot } from './saveScreenshot';

async function saveSheetScreenshot(app: AppDriver, name: string): Promise<void> {
  await app.page.getByTestId('live-strip').locator('img').first().waitFor();
  await saveScreenshot(app, name);
  await app.tapControl(app.t('common.close'));
}

test('notes', async ({ app }) => {
  await app.openRoute('/tools/notes');
  await app.getText(app.t('notes.emptyTitle')).waitFor();
  await saveScreenshot(app, 'notes-empty');

  await app.tapControl(app.t('notes.newNote'));
  await app.fillField(app.t('notes.noteTitle'), '周末爬山');
  await app.fillField(app.t('notes.text'), '七点出发，山顶的风很大。\nBest view of the year!');
  await app.tapControl(new RegExp(`^${app.t('textPrint.font')}`));
  await app.page.getByRole('radio').last().click();

  await app.pickFiles(app.t('notes.addPicture'), createLandscapeFiles(1));
  await app.getControl(app.t('notes.picture')).waitFor();
  await app.tapControl(app.t('notes.library'));
  await saveScreenshot(app, 'note-editor-library');
  await app.tapControl('😎');
  await app.tapControl(app.t('notes.text'), 'textbox');

  await app.tapControl(app.t('common.preview'));
  await waitForPreview(app);
  await saveScreenshot(app, 'preview-note');
  await app.tapControl(app.t('common.back'));
  await saveScreenshot(app, 'note-editor-filled');
  await app.tapControl(app.t('common.back'));
  await saveScreenshot(app, 'notes-list');
});

test('material library', async ({ app }) => {
  await app.openRoute('/materials');
  await app.getText(app.t('materials.images.emptyTitle')).waitFor();
  await saveScreenshot(app, 'materials-empty');
  await app.pickFiles(app.t('materials.add.image'), createLandscapeFiles(1));
  await app.tapControl(app.t('materials.images.label', { position: 1 }));
  await saveSheetScreenshot(app, 'materials-image');

  await app.tapControl(app.t('materials.kinds.emoji'), 'radio');
  await app.tapControl(app.t('materials.stickers.categories.animals'), 'radio');
  await saveScreenshot(app, 'materials-stickers');
  await app.tapControl('🐼');
  await saveSheetScreenshot(app, 'materials-sticker');

  await app.tapControl(app.t('materials.kinds.poem'), 'radio');
  await saveScreenshot(app, 'materials-poems');
  await app.tapControl(/^静夜思/);
  await saveSheetScreenshot(app, 'materials-poem');
});
