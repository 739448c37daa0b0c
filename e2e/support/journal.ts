import type { AppDriver } from './AppDriver';
import { openPreview } from './imageAndTextTools';

/** From the notes list, writes a note and opens Print Preview. */
export async function previewNote(app: AppDriver): Promise<void> {
  await app.tapControl(app.t('notes.newNote'));
  await app.fillField(app.t('notes.text'), '周六 10 点，图书馆见');
  await openPreview(app);
}

/** From the library's stickers, opens Print Preview with one of them. */
export async function previewSticker(app: AppDriver): Promise<void> {
  await app.tapControl('😎');
  await openPreview(app);
}

/** From the library's poems, opens Print Preview with one of them. */
export async function previewPoem(app: AppDriver): Promise<void> {
  await app.tapControl(/^静夜思/);
  await openPreview(app);
}
