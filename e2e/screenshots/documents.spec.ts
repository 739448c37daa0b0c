import { openPaper, pickNotesPdf, previewPages } from '../support/documents';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { completeSignIn } from '../support/signIn';
import { selectOption } from '../support/study';
import { saveScreenshot } from './saveScreenshot';

test('documents', async ({ app }) => {
  await app.openRoute('/tools/documents');
  await saveScreenshot(app, 'documents-empty');

  await pickNotesPdf(app, 6);
  await app.tapControl(app.t('documents.pageName', { pageNumber: 3 }), 'checkbox');
  await app.page.getByTestId('live-strip').locator('img').first().waitFor();
  await saveScreenshot(app, 'documents-pages');

  await previewPages(app, 5);
  await saveScreenshot(app, 'documents-preview');
  await app.tapControl(app.t('common.back'));

  await app.fillField(app.t('documents.range.label'), '2-9');
  await app.tapControl(app.t('pageLayout.names.strips'), 'radio');
  await saveScreenshot(app, 'documents-invalid-range');

  await app.tapControl(app.t('documents.closeFile'));
  await pickNotesPdf(app, 60);
  await app.getText(app.t('errors.too_many_pages')).waitFor();
  await saveScreenshot(app, 'documents-page-limit');
});

test('document upload', async ({ app }) => {
  await app.openRoute('/tools/documents');
  const file = { name: 'Unit 4 review.pptx', mimeType: '', buffer: Buffer.alloc(9) };
  await app.pickFiles(app.t('documents.chooseFile'), file);
  await saveScreenshot(app, 'documents-signed-out');

  await app.tapControl(app.t('common.signIn'));
  await completeSignIn(app);
  await app.getControl(app.t('documents.upload.confirm')).waitFor();
  await saveScreenshot(app, 'documents-upload-consent');

  await app.page.route(`${API_URL}/documents/convert`, () => undefined);
  await app.tapControl(app.t('documents.upload.confirm'));
  await saveScreenshot(app, 'documents-uploading');
});

test('exam papers', async ({ app }) => {
  await app.openRoute('/study/papers');
  await saveScreenshot(app, 'papers-signed-out');

  await app.tapControl(app.t('common.signIn'));
  await completeSignIn(app);
  await app.openRoute('/study/papers');
  await selectOption(app, app.t('common.grade'), app.t('common.gradeName', { grade: 8 }));
  await openPaper(app, '八年级数学上学期单元练习卷');
  await app.page.getByTestId('pdf-page').first().waitFor();
  await saveScreenshot(app, 'paper-default');

  await app.tapControl(app.t('papers.options'));
  await app.fillField(app.t('documents.range.label'), '1-2');
  await saveScreenshot(app, 'paper-options');
  await app.tapControl(app.t('common.done'));
  await previewPages(app, 2);
  await saveScreenshot(app, 'paper-preview');

  await app.openRoute('/study/papers');
  await app.getText(app.t('papers.saved')).waitFor();
  await saveScreenshot(app, 'papers-list');

  await app.setOffline(true);
  await app.openRoute('/study/papers');
  await app.getText(app.t('papers.offline.notice')).waitFor();
  await saveScreenshot(app, 'papers-offline');

  await app.setOffline(false);
  await selectOption(app, app.t('common.subject'), app.t('common.subjects.history'));
  await app.getText(app.t('papers.noMatch.title')).waitFor();
  await saveScreenshot(app, 'papers-no-match');
});
