import { openPaper, previewPages } from './support/documents';
import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { printFromPreview } from './support/preview';
import { recognizeBitmapText } from './support/recognizeBitmapText';
import { signIn } from './support/signIn';
import { selectOption } from './support/study';

test('acceptance 7: offline, Exam Papers lists only cached papers and Tools still open', async ({
  app,
}) => {
  await signIn(app);
  await app.openRoute('/study/papers');
  await openPaper(app, '一年级数学上学期期中练习卷');

  await app.setOffline(true);
  await app.openRoute('/study/papers');

  await expect(app.getText('You are offline. Only papers saved on this phone')).toBeVisible();
  await expect(app.page.getByTestId('paper-card')).toHaveText([
    /Saved.*一年级数学上学期期中练习卷/,
  ]);
  await openPaper(app, '一年级数学上学期期中练习卷');
  await app.openRoute('/tools');
  await app.tapControl('Documents');
  await expect(app.getControl('Choose a file')).toBeVisible();
});

test('prints a legible page of the paper that the filters select', async ({ app }) => {
  await signIn(app);
  await app.openRoute('/study/papers');
  await connectFakePrinter(app);
  await selectOption(app, 'Grade', 'Grade 8');
  await selectOption(app, 'Subject', 'English');
  await selectOption(app, 'Term', 'Term 1');
  await selectOption(app, 'Type', 'Midterm');
  await expect(app.page.getByTestId('paper-card')).toHaveCount(1);

  await openPaper(app, '八年级英语上学期期中练习卷');
  await app.tapControl('Options');
  await app.fillField('Pages to print', '1');
  await app.tapControl('Done');
  await previewPages(app, 1);
  const [printout] = await printFromPreview(app);

  expect(await recognizeBitmapText(printout)).toContain('anything special');
});
