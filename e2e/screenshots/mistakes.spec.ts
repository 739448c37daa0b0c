import { expect, test } from '../support/fixtures';
import {
  getQuestionCards,
  getResultButton,
  openNotebookView,
  openSampleNotebook,
  submitReview,
} from '../support/notebook';
import { waitForPreview } from '../support/preview';
import { completeSignIn } from '../support/signIn';
import { saveScreenshot } from './saveScreenshot';

test('empty notebook', async ({ app }) => {
  await app.openRoute();
  await app.getControl(app.t('mistakes.empty.capture')).waitFor();
  await saveScreenshot(app, 'mistakes-empty');
});

test('mistake list', async ({ app }) => {
  await openSampleNotebook(app);
  await getQuestionCards(app).first().waitFor();
  await saveScreenshot(app, 'mistakes-list');

  await app.tapControl(app.t('mistakes.list.search'));
  await app.fillField(app.t('mistakes.list.search'), '光合作用');
  await saveScreenshot(app, 'mistakes-no-match');
  await app.tapControl(app.t('mistakes.list.closeSearch'));

  await getQuestionCards(app).first().click({ delay: 1000 });
  await getQuestionCards(app).nth(1).click();
  await saveScreenshot(app, 'mistakes-selection');

  await app.tapControl(app.t('common.print'));
  await app.tapControl(app.t('mistakes.print.withAnswer'), 'radio');
  await app.tapControl(app.t('mistakes.print.tearOff'), 'switch');
  await saveScreenshot(app, 'mistakes-print-options');

  await app.tapControl(app.t('common.preview'));
  await waitForPreview(app);
  await saveScreenshot(app, 'preview-mistakes');
});

test('review plan', async ({ app }) => {
  await openSampleNotebook(app);
  await openNotebookView(app, 'review');
  await expect(getResultButton(app, 'remembered')).toBeEnabled();
  await saveScreenshot(app, 'review-question');

  await app.tapControl(app.t('review.showAnswer'));
  await saveScreenshot(app, 'review-answer');

  await submitReview(app, 'remembered');
  await app.getControl(app.t('mistakes.detail.cleanCopy'), 'img').waitFor();
  await saveScreenshot(app, 'review-photo');

  await submitReview(app, 'remembered');
  await submitReview(app, 'forgot');
  await saveScreenshot(app, 'review-finished');

  await app.page.mouse.wheel(0, 2000);
  await saveScreenshot(app, 'review-analysis');

  await app.tapControl(app.t('common.undo'));
  await app.openTab('study');
  await app.getControl(app.t('review.summary.review')).waitFor();
  await saveScreenshot(app, 'study-due');
});

test('mistake detail', async ({ app }) => {
  await openSampleNotebook(app, '/mistake/triangle');
  await app.getText(app.t('mistakes.detail.added')).waitFor();
  await saveScreenshot(app, 'mistake-detail');

  await app.tapControl(app.t('common.edit'));
  await saveScreenshot(app, 'mistake-edit');
  await app.tapControl(app.t('common.back'));

  await app.tapControl(app.t('common.delete'));
  await saveScreenshot(app, 'mistake-delete');
  await app.tapControl(app.t('common.cancel'));

  await app.getText(app.t('mistakes.detail.similar')).click();
  await app.tapControl(app.t('common.signIn'));
  await completeSignIn(app);
  await app.page.getByRole('checkbox').first().waitFor();
  await saveScreenshot(app, 'mistake-similar');
  await app.tapControl(app.t('common.back'));

  await app.getText(app.t('mistakes.detail.searchAgain')).click();
  await app.page.getByRole('radio').first().waitFor();
  await saveScreenshot(app, 'mistake-search');
});

test('mistake with a photo', async ({ app }) => {
  await openSampleNotebook(app, '/mistake/speed');
  await app.getControl(app.t('mistakes.detail.cleanCopy'), 'img').waitFor();
  await saveScreenshot(app, 'mistake-detail-photo');

  await app.getText(app.t('mistakes.detail.cleanUp')).click();
  await app.page.getByRole('switch').first().waitFor();
  await saveScreenshot(app, 'mistake-clean-up');
});
