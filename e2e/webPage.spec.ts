import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/imageAndTextTools';
import { printFromPreview, readPreviewBitmaps } from './support/preview';
import { recognizeBitmapText } from './support/recognizeBitmapText';
import { openAddress, previewWebPage, runWithWebsite } from './support/scannerAndWebPage';

// A capture has the resolution of the screen.
test.use({ deviceScaleFactor: 2 });

test.beforeEach(({ app }) => app.openRoute('/tools/web'));

test('only the visible content prints', async ({ app }) => {
  await connectFakePrinter(app);
  await previewWebPage(app);

  const [printout] = await printFromPreview(app);

  const text = await recognizeBitmapText(printout);
  expect(text).toContain('two eggs');
  expect(text).not.toContain('Serving');
});

test('appended captures follow each other on one strip', ({ app }) =>
  runWithWebsite(async (origin) => {
    await openAddress(app, `${origin}/recipe`);
    await app.tapControl(app.t('webPage.addCapture'));
    await app.getText(app.t('webPage.captures', { captureCount: 1 })).waitFor();
    await app.page
      .frameLocator('iframe')
      .getByText('Serving ideas')
      .evaluate((heading) => heading.scrollIntoView());
    await app.tapControl(app.t('webPage.addCapture'));
    await app.getText(app.t('webPage.captures', { captureCount: 2 })).waitFor();
    await openPreview(app);

    const [bitmap] = await readPreviewBitmaps(app);

    expect(await recognizeBitmapText(bitmap)).toMatch(/two eggs.*Serving ideas/);
  }));

test('a missing page shows the error and cannot be captured', ({ app }) =>
  runWithWebsite(async (origin) => {
    await openAddress(app, `${origin}/missing`);

    await expect(app.getText(app.t('webPage.failure.status', { statusCode: 404 }))).toBeVisible();
    await expect(app.getControl(app.t('webPage.capture'))).toBeDisabled();
  }));

test('a slow page shows progress and can be cancelled', ({ app }) =>
  runWithWebsite(async (origin) => {
    await openAddress(app, `${origin}/pending`);
    await expect(app.getControl(app.t('webPage.loading'), 'progressbar')).toBeVisible();

    await app.tapControl(app.t('common.cancel'));

    await expect(app.getText(app.t('webPage.empty.title'))).toBeVisible();
  }));

test('an address that is not HTTP is refused', async ({ app }) => {
  await openAddress(app, 'data:text/html,hello');

  await expect(app.getText(app.t('webPage.invalidAddress'))).toBeVisible();
});
