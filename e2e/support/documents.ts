import type { AppDriver } from './AppDriver';
import { createNotesPdf } from './documentFiles';
import { waitForPreview } from './preview';

/** With the Documents tool open, picks a PDF of study notes. */
export async function pickNotesPdf(app: AppDriver, pageCount: number): Promise<void> {
  await app.pickFiles(app.t('documents.chooseFile'), await createNotesPdf(app.page, pageCount));
}

export async function previewPages(app: AppDriver, pageCount: number): Promise<void> {
  await app.tapControl(app.t('documents.preview', { count: pageCount }));
  await waitForPreview(app);
}

/** With the Documents tool open, picks a one-page PDF and ends on Print Preview. */
export async function previewDocument(app: AppDriver): Promise<void> {
  await pickNotesPdf(app, 1);
  await previewPages(app, 1);
}

/** With Exam Papers open, opens a listed paper and waits until it can be previewed. */
export async function openPaper(app: AppDriver, title: string): Promise<void> {
  await app.tapControl(new RegExp(title));
  await app.getControl(app.t('papers.options')).waitFor();
}
