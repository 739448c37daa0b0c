import { captureFirstQuestion, chooseFirstDetails, cropToTop, getMatches } from './support/capture';
import { API_URL } from './support/environment';
import { connectFakePrinter, waitForPrintouts } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { printFromPreview } from './support/preview';
import { completeSignIn, signIn } from './support/signIn';
import { createWorksheetPhoto, listStarterStems } from './support/worksheetPhoto';

const STARTER_STEM = '把576本书平均放在4个书架上，每个书架有6层。平均每层放多少本？';
const SEARCH_URL = `${API_URL}/questions/search*`;

test('acceptance 5: a photographed question is recognized, matched and saved', async ({ app }) => {
  await signIn(app);

  await captureFirstQuestion(app, STARTER_STEM);
  await expect(app.getText(/576本书平均/)).toBeVisible();
  await getMatches(app).first().click();
  expect(await getMatches(app).count()).toBeLessThanOrEqual(5);
  await app.tapControl('Save');
  await app.tapControl('Done');

  await expect(app.getControl(new RegExp(STARTER_STEM))).toBeVisible();
});

test('a new user gets from a photo to a print that equals its preview', async ({ app }) => {
  await app.openRoute();
  await captureFirstQuestion(app, STARTER_STEM);
  await app.tapControl('Sign in');
  await completeSignIn(app);
  await getMatches(app).first().click();
  await app.tapControl('Save and print');
  await app.getControl('Print Preview', 'heading').waitFor();
  await connectFakePrinter(app);

  await printFromPreview(app);
});

test('15 questions from four photos are saved and printed in at most 60 taps', async ({ app }) => {
  test.slow();
  const stems = [...listStarterStems(3), ...listStarterStems(4)];
  await signIn(app);
  await connectFakePrinter(app);
  app.tapCount = 0;

  await app.tapControl('Capture a question');
  for (const [pageIndex, questionCount] of [4, 4, 4, 3].entries()) {
    if (pageIndex > 0) await app.tapControl('New photo');
    await app.pickFiles(
      'Choose a photo',
      await createWorksheetPhoto(app, stems.splice(0, questionCount)),
    );
    // After each save the crop moves down by its own height.
    await cropToTop(app, 1 / questionCount);
    for (let questionIndex = 0; questionIndex < questionCount; questionIndex++) {
      await app.tapControl('Next');
      if (pageIndex + questionIndex === 0) await chooseFirstDetails(app, 3);
      await getMatches(app).first().waitFor({ timeout: 120_000 });
      // Where recognition misread a number, the student keeps the photo.
      const sameQuestion = app.page.getByRole('radio', { name: /% match/ }).first();
      if (await sameQuestion.isVisible()) await app.tapLocator(sameQuestion);
      await app.tapControl('Save');
    }
  }
  await expect(app.getText('15 saved')).toBeVisible();
  await app.tapControl('Print these');
  await app.tapControl('Print');
  await waitForPrintouts(app);

  expect(app.tapCount).toBeLessThanOrEqual(60);
});

test('a search timeout saves the question with its photo', async ({ app }) => {
  await signIn(app);
  await app.page.route(SEARCH_URL, () => undefined);

  await captureFirstQuestion(app, STARTER_STEM);

  await expect(app.getText('Saved with your photo only')).toBeVisible();
  await expect(app.getText('1 saved')).toBeVisible();
});

test('the camera leads to the crop screen', async ({ app, context }) => {
  await context.grantPermissions(['camera']);
  await app.openRoute('/capture');

  await app.tapControl('Take photo');

  await expect(app.getControl('Photo with a crop frame', 'img')).toBeVisible();
});

test('without camera permission Capture offers the file picker', async ({ app }) => {
  await app.openRoute('/capture');
  await expect(app.getText('Camera access is off')).toBeVisible();

  await app.pickFiles('Choose a file', await createWorksheetPhoto(app, [STARTER_STEM]));

  await expect(app.getControl('Photo with a crop frame', 'img')).toBeVisible();
});

test('an unreadable image gets a message', async ({ app }) => {
  await app.openRoute('/capture');

  await app.pickFiles('Choose a file', {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });

  await expect(app.getText(app.t('errors.unreadable_image'))).toBeVisible();
});
