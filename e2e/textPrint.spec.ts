import { connectFakePrinter, getPrinterChip, waitForPrintouts } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { previewText } from './support/imageAndTextTools';
import { printFromPreview, readPreviewBitmaps } from './support/preview';

const SENTENCE = 'The quick brown fox jumps over the lazy dog. ';

test('acceptance 3: normal text prints on a ready printer, and its job is done', async ({
  app,
}) => {
  await app.openRoute('/tools/text');
  await connectFakePrinter(app);
  await previewText(app, 'Hello');

  await printFromPreview(app);

  await expect(app.getText(app.t('printer.toasts.printed'))).toBeVisible();
  await app.openRoute('/print-history');
  await expect(app.getText('Hello')).toBeVisible();
});

test('acceptance 4: long text at a fixed length of 100 mm previews as 100 mm', async ({ app }) => {
  await app.openRoute('/tools/text');
  await app.tapControl('Fixed length', 'radio');
  await app.fillField('Length (mm)', '100');

  await previewText(app, SENTENCE.repeat(12));

  await expect(app.getText(/^100 mm$/)).toBeVisible();
  expect((await readPreviewBitmaps(app)).map(({ rowCount }) => rowCount)).toEqual([800]);
});

test('a fixed length that is too short offers a legible one', async ({ app }) => {
  await app.openRoute('/tools/text?mode=fixedLength');
  await app.fillField('Length (mm)', '20');
  await app.fillField('Text', SENTENCE.repeat(30));

  await app.tapControl(/^Use \d+ mm$/);

  await expect(app.getText(app.t('textPrint.tooSmall'))).toBeHidden();
  await expect(app.getControl('Length (mm)', 'textbox')).not.toHaveValue('20');
});

test('text over 2,000 mm prints as two jobs after a confirmation', async ({ app }) => {
  await app.openRoute('/tools/text');
  await connectFakePrinter(app);
  await previewText(app, Array.from({ length: 420 }, (_, index) => index).join('\n'));

  expect(await printFromPreview(app)).toHaveLength(2);
});

test('a double tap on Print prints once', async ({ app }) => {
  await app.openRoute('/tools/text');
  await connectFakePrinter(app);
  await previewText(app);

  await app.getControl('Print').dblclick({ delay: 60 });

  await expect(app.getText(app.t('printer.toasts.printed'))).toBeVisible();
  await expect(getPrinterChip(app)).toHaveAccessibleName(/Ready/);
  expect(await waitForPrintouts(app)).toHaveLength(1);
});

test('Print without a printer opens Printer, and every copy prints on connection', async ({
  app,
}) => {
  await app.openRoute('/tools/text');
  await previewText(app);
  const [expectedBitmap] = await readPreviewBitmaps(app);
  await app.tapControl('Increase Copies');

  await app.tapControl('Print');
  await expect(app.page).toHaveURL(/\/printer$/);
  await connectFakePrinter(app);

  expect(await waitForPrintouts(app, 2)).toEqual([expectedBitmap, expectedBitmap]);
});
