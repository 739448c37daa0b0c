import type { AppDriver } from './support/AppDriver';
import { connectFakePrinter, waitForPrintouts } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { printFromPreview, readPreviewBitmaps } from './support/preview';
import { recognizeBitmapText } from './support/recognizeBitmapText';
import { selectGrade, selectOption } from './support/study';

/** Taps New sheet with a constant seed, so that text recognition sees the same dots in each run. */
async function generateFixedSheet(app: AppDriver): Promise<void> {
  const originalRandom = await app.page.evaluateHandle(() => Math.random);
  await app.page.evaluate(() => void (Math.random = () => 0.5));
  await app.tapControl('New sheet');
  await originalRandom.evaluate((random) => void (Math.random = random));
}

test('acceptance 8: grade 2 subtraction prints 20 items, none with a negative answer', async ({
  app,
}) => {
  await app.openRoute('/study');
  await app.setOffline(true);
  await connectFakePrinter(app);
  await selectGrade(app, 2);
  await app.tapControl('Arithmetic');
  for (const operation of ['Addition', 'Multiplication', 'Division']) {
    await app.tapControl(operation, 'checkbox');
  }
  await generateFixedSheet(app);
  await app.tapControl('Preview');

  const [printout] = await printFromPreview(app);

  const text = await recognizeBitmapText(printout);
  const differences = Array.from(
    text.matchAll(/(\d+) ?[-—–]+ ?(\d+) ?=/g),
    ([, left, right]) => Number(left) - Number(right),
  );
  expect(differences, text).toHaveLength(20);
  expect(Math.min(...differences), text).toBeGreaterThanOrEqual(0);
});

test('one tap on the Study tab prints a new sheet from the remembered settings', async ({
  app,
}) => {
  await app.openRoute('/study/arithmetic');
  await selectGrade(app, 2);
  await app.tapControl('Decrease Problems');
  await app.tapControl('Preview');
  const [previewBitmap] = await readPreviewBitmaps(app);
  await app.openRoute('/study');
  await connectFakePrinter(app);

  await app.tapControl('Print a new arithmetic sheet');
  await waitForPrintouts(app);
  await app.tapControl('Print a new arithmetic sheet');

  const [first, second] = await waitForPrintouts(app, 2);
  expect([first.rowCount, second.rowCount]).toEqual([
    previewBitmap.rowCount,
    previewBitmap.rowCount,
  ]);
  expect(Buffer.from(first.bytes).equals(second.bytes)).toBe(false);
});

test('impossible arithmetic settings show a message instead of printing', async ({ app }) => {
  await app.openRoute('/study');
  await app.tapControl('Arithmetic');
  await selectOption(app, 'Range', 'Within 5');
  await selectOption(app, 'Carrying and borrowing', 'With');
  await app.tapControl('Back');

  await app.tapControl('Print a new arithmetic sheet');

  await expect(app.getText('No problem within 5 needs carrying or borrowing.')).toBeVisible();
  await expect(app.getControl('Preview')).toBeDisabled();
});

test('a remembered Chinese lesson prints as grid practice', async ({ app }) => {
  await app.openRoute('/study/chinese');
  await selectGrade(app, 2);
  await selectOption(app, 'Lesson', /坐井观天/);

  await app.openRoute('/study/chinese');

  await expect(app.getControl(/^Lesson: .*坐井观天/)).toBeVisible();
  await connectFakePrinter(app);
  await app.tapControl('Grid practice');
  await app.tapControl('Preview');
  expect(await printFromPreview(app)).toHaveLength(1);
});

test('Undo after All learned keeps the words that were marked before', async ({ app }) => {
  await app.openRoute('/study/english');
  await app.tapControl(/^and /, 'checkbox');
  await app.getText('1 of 555 learned').waitFor();
  await app.tapControl('All learned');
  await app.getText('10 of 555 learned').waitFor();

  await app.tapControl('Undo');

  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText([/^and/]);
});

test('each word book keeps its own progress and daily count', async ({ app }) => {
  await app.openRoute('/study/english');
  await app.tapControl('Decrease Words a day');
  await app.tapControl(/^and /, 'checkbox');

  await app.tapControl('Change');
  await app.tapControl(/^GRE/, 'radio');
  await expect(app.getText('Today’s list · 0/10')).toBeVisible();

  await app.tapControl('Change');
  await app.tapControl(/^Primary school/, 'radio');
  await expect(app.getText('Today’s list · 1/5')).toBeVisible();
});

test('a Japanese sentence is translated word by word and prints', async ({ app }) => {
  await app.openRoute('/study/japanese');
  await connectFakePrinter(app);

  await app.fillField('Chinese, English or Japanese', 'ケンは食べました');

  await expect(app.getText('たべる')).toBeVisible();
  await app.tapControl('Preview');
  const [printout] = await printFromPreview(app);
  expect(await recognizeBitmapText(printout)).toMatch(/Not ?in ?the glossary.*taberu/);
});
