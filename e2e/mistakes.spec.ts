import { connectFakePrinter, getPrinterChip, waitForPrintouts } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { createLandscapeFiles } from './support/imageAndTextTools';
import {
  getQuestionCards,
  openNotebookView,
  openSampleNotebook,
  submitReview,
} from './support/notebook';
import { printFromPreview, waitForPreview } from './support/preview';
import { completeSignIn } from './support/signIn';

test('acceptance 1: a fresh install is disconnected and prompts for a capture', async ({ app }) => {
  await app.openRoute();

  await expect(getPrinterChip(app)).toContainText('Disconnected');
  await expect(app.getControl('Capture a question')).toBeVisible();
});

test('acceptance 6: Remembered at mastery 0 gives mastery 1, due tomorrow', async ({ app }) => {
  await openSampleNotebook(app);
  const card = getQuestionCards(app, '已知');
  await expect(card.getByLabel('Mastery 0 of 5')).toBeVisible();

  await openNotebookView(app, 'review');
  await submitReview(app, 'forgot');
  await submitReview(app, 'forgot');
  await submitReview(app, 'remembered');
  await expect(app.getText('All done for today')).toBeVisible();

  await openNotebookView(app, 'list');
  await expect(card.getByLabel('Mastery 1 of 5')).toBeVisible();
  await expect(card).toContainText('Tomorrow');
});

test('acceptance 11: deleting a question with 3 reviews lowers the charts', async ({ app }) => {
  await openSampleNotebook(app);
  await openNotebookView(app, 'review');
  await expect(app.getControl('Math: 4', 'img')).toBeVisible();
  await expect(app.getText('Today: 23 points')).toBeVisible();

  await openNotebookView(app, 'list');
  await getQuestionCards(app, '勾股定理').click();
  await expect(app.page.getByText(/^(Remembered|Forgot)$/)).toHaveCount(3);
  await app.tapControl('Delete');
  await app.getText('Delete this mistake?').waitFor();
  await app.tapControl('Delete');

  await expect(getQuestionCards(app)).toHaveCount(7);
  await openNotebookView(app, 'review');
  await expect(app.getControl('Math: 3', 'img')).toBeVisible();
  await expect(app.getText('Today: 21 points')).toBeVisible();
  // Of the sample's 20 review days, one had only the deleted question.
  await app.openTab('study');
  await expect(app.getText('19-day streak')).toBeVisible();
});

test('Undo returns to the reviewed question and restores the due count', async ({ app }) => {
  await openSampleNotebook(app, '/study');
  await app.tapControl('Review');
  await submitReview(app, 'forgot');
  await expect(app.getControl('Mistakes, 2 mistakes due today', 'tab')).toBeVisible();

  await app.tapControl('Undo');

  await expect(app.getControl('Remembered in 4 days')).toBeVisible();
  await expect(app.getControl('Study, 3 mistakes due today', 'tab')).toBeVisible();
});

test("today's due questions print in one tap", async ({ app }) => {
  await openSampleNotebook(app);
  await connectFakePrinter(app);
  await openNotebookView(app, 'review');

  await app.tapControl('Print 3 due');

  expect(await waitForPrintouts(app)).toHaveLength(1);
});

test('Select all prints the filtered questions', async ({ app }) => {
  await openSampleNotebook(app);
  await connectFakePrinter(app);
  await app.tapControl(/^Tag/);
  await app.tapControl('期中考试', 'radio');
  await app.tapControl('Select');
  await app.tapControl('Select all');
  await app.tapControl('Print');
  await expect(app.getText('Print 3 questions')).toBeVisible();

  await app.tapControl('With answer', 'radio');
  await app.tapControl('Preview');

  expect(await printFromPreview(app)).toHaveLength(1);
});

test('an edit survives Back, and can be found by search once saved', async ({ app }) => {
  await openSampleNotebook(app);
  await getQuestionCards(app, 'By the time').click();
  await app.tapControl('Edit');
  await app.fillField('Question', 'Pens cost $5 and $8.');
  await app.tapControl('Back');
  await app.tapControl('Edit');
  await app.tapControl('Save');
  await app.getControl('Edit').waitFor();
  await app.tapControl('Back');

  await app.tapControl('Search mistakes');
  await app.fillField('Search mistakes', 'pens');

  await expect(getQuestionCards(app)).toHaveText([/Pens cost \$5 and \$8\./]);
});

test('an answer photo is still there after a restart', async ({ app }) => {
  await openSampleNotebook(app, '/mistake/tense');
  await app.tapControl('Add answer photo');
  await app.pickFiles(app.t('photo.choosePhoto'), createLandscapeFiles(1));
  await app.tapControl('Save');
  await app.getControl('Delete answer photo').waitFor();

  await app.openRoute('/mistake/tense');

  await expect(app.page.getByAltText('Photo of the answer')).toHaveJSProperty('naturalWidth', 800);
});

test('similar questions ask for a sign-in, then open in Print Preview', async ({ app }) => {
  await openSampleNotebook(app, '/mistake/triangle');
  await app.tapControl(/^Similar questions/);
  await app.tapControl('Sign in');
  await completeSignIn(app);

  await app.tapControl(/^Print \d question/);
  await app.tapControl('Preview');

  await waitForPreview(app);
  await expect(app.getControl('Print')).toBeEnabled();
});

test('searching again replaces the question with the picked match', async ({ app }) => {
  await openSampleNotebook(app, '/mistake/speed');
  await app.tapControl(/^Search again/);
  await app.tapControl('Sign in');
  await completeSignIn(app);
  await app.tapControl('Edit text');
  await app.fillField('Text to search for', '5只小兔每只拿1根萝卜，还剩下1根。萝卜和小兔比');
  await app.tapControl('Search');

  await app.tapControl(/小兔每只拿/, 'radio');
  await app.tapControl('Use this copy');

  await expect(app.getText('一只小兔对一根萝卜')).toBeVisible();
});
