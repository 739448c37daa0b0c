import { decodeBarcode } from '@/test/decodeBarcode';

import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/imageAndTextTools';
import { printFromPreview, readPreviewBitmaps } from './support/preview';
import { recognizeBitmapText } from './support/recognizeBitmapText';
import { fillTemplate, saveAsTemplate } from './support/templates';

test.use({ deviceScaleFactor: 3 });

test('each line of a label design prints as a legible label', async ({ app }) => {
  await app.openRoute('/tools/templates');
  await app.tapControl('Pantry');
  await fillTemplate(app, 'label', { labels: 'Brown rice\nGreen tea' });
  await openPreview(app);

  const [bitmap] = await readPreviewBitmaps(app);

  expect(await recognizeBitmapText(bitmap)).toMatch(/Brown\s*rice[^]*Green\s*tea/);
});

test('a printed Wi-Fi card decodes to its escaped credentials', async ({ app }) => {
  await app.openRoute('/tools/template/wifiCard');
  await connectFakePrinter(app);
  await fillTemplate(app, 'wifiCard', { networkName: '我家;5G', password: 'a:b\\c"d,e' });
  await openPreview(app);

  const [bitmap] = await printFromPreview(app);

  expect(decodeBarcode(bitmap, 'qr')).toBe('WIFI:T:WPA;S:我家\\;5G;P:a\\:b\\\\c\\"d\\,e;;');
});

test('an empty required field shows its message instead of a preview of the example', async ({
  app,
}) => {
  await app.openRoute('/tools/template/qrCode');

  await app.tapControl('Preview');

  await expect(app.page.getByText('Fill this in.', { exact: true })).toBeVisible();
  await expect(app.page).toHaveURL(/qrCode$/);
});

test('a list that was edited row by row survives a restart', async ({ app }) => {
  await app.openRoute('/tools/template/todo');
  await app.fillField('Items, row 1', 'Math\nEssay');
  await app.tapControl('Add a row');
  await app.page.keyboard.type('Piano');
  await app.tapControl('Remove row 1');
  await app.page.waitForFunction(() => localStorage.getItem('slipwise:drafts')?.includes('"Essay'));

  await app.openRoute('/tools/template/todo');

  await expect(app.getControl('Items, row 1', 'textbox')).toHaveValue('Essay');
  await expect(app.getControl('Items, row 2', 'textbox')).toHaveValue('Piano');
});

test('a template is saved, copied, renamed and deleted', async ({ app }) => {
  await app.openRoute('/tools/template/qrCode');
  await app.fillField('Link or text', 'first');
  await saveAsTemplate(app, 'Club');

  await test.step('a copy takes the changes and leaves the original as saved', async () => {
    await app.openRoute('/tools/templates?kind=mine');
    await app.tapControl('Club');
    await app.fillField('Link or text', 'second');
    await app.tapControl('Save');
    await app.fillField('Template name', 'Copy');
    await app.tapControl('Save as a new template');
    await expect(app.getControl('Copy', 'heading')).toBeVisible();
    await expect(app.getControl('Link or text', 'textbox')).toHaveValue('second');
    await app.tapControl('Back');
    await app.tapControl('Club');
    await expect(app.getControl('Link or text', 'textbox')).toHaveValue('first');
    await app.tapControl('Back');
  });

  await test.step('renaming changes the tile', async () => {
    await app.tapControl('Rename or delete Club');
    await app.fillField('Template name', '读书会');
    await app.tapControl('Rename');
    await expect(app.getControl('读书会')).toBeVisible();
  });

  await test.step('deleting removes only that template', async () => {
    await app.tapControl('Rename or delete 读书会');
    await app.tapControl('Delete template');
    await app.tapControl('Delete');
    await expect(app.getControl('Copy')).toBeVisible();
    await expect(app.getControl('读书会')).toBeHidden();
  });
});
