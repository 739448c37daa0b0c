import { PNG } from 'pngjs';

import { test } from '../support/fixtures';
import { readLiveStrip } from '../support/imageAndTextTools';
import {
  drawEraserStroke,
  openAddress,
  pickScanPhoto,
  runWithWebsite,
  SCANNED_TEXT,
} from '../support/scannerAndWebPage';
import { saveScreenshot } from './saveScreenshot';

const CHINESE_TEXT =
  '学校图书馆每天上午九点开门，下午五点关门，中午休息一小时。图书馆每天开放几小时？';

test('scanner', async ({ app, locale }) => {
  await app.openRoute('/tools/scanner');
  await saveScreenshot(app, 'scanner-permission-denied');

  await pickScanPhoto(app, locale?.startsWith('zh') ? CHINESE_TEXT : SCANNED_TEXT);
  await saveScreenshot(app, 'scanner-crop');

  await app.tapControl(app.t('scanner.next'));
  await app.tapControl(app.t('pageCleanup.removeRed'), 'radio');
  await readLiveStrip(app);
  await app.getControl(app.t('scanner.crop')).scrollIntoViewIfNeeded();
  await saveScreenshot(app, 'scanner-image');

  await drawEraserStroke(app);
  await saveScreenshot(app, 'scanner-eraser');
  await app.tapControl(app.t('common.undo'));
  await app.tapControl(app.t('common.done'));
  await readLiveStrip(app);
  await saveScreenshot(app, 'scanner-ink');

  await app.tapControl(app.t('scanner.outputs.text'), 'radio');
  await app.getControl(app.t('scanner.copy')).waitFor({ timeout: 120_000 });
  await readLiveStrip(app);
  await saveScreenshot(app, 'scanner-text');
});

test('blank scan', async ({ app }) => {
  const png = new PNG({ width: 800, height: 600 });
  png.data.fill(255);
  await app.openRoute('/tools/scanner');
  await app.pickFiles(app.t('photo.choosePhoto'), {
    name: 'blank.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(png),
  });
  await app.tapControl(app.t('scanner.next'));
  await saveScreenshot(app, 'scanner-blank');

  await app.tapControl(app.t('common.preview'));
  await app.getText(app.t('preview.blankPage')).waitFor();
  await saveScreenshot(app, 'preview-blank');
  await app.tapControl(app.t('preview.goBack'));

  await app.tapControl(app.t('scanner.outputs.text'), 'radio');
  await app.getText(app.t('scanner.noText')).waitFor({ timeout: 120_000 });
  await saveScreenshot(app, 'scanner-no-text');

  await app.fillField(app.t('scanner.text'), SCANNED_TEXT);
  await app.tapControl(app.t('scanner.newScan'));
  await saveScreenshot(app, 'scanner-discard');
});

test('web page', ({ app }) =>
  runWithWebsite(async (origin) => {
    await app.openRoute('/tools/web');
    await saveScreenshot(app, 'web-empty');

    await openAddress(app, `${origin}/pending`);
    await saveScreenshot(app, 'web-loading');

    await openAddress(app, `${origin}/missing`);
    await app.getText(app.t('webPage.failure.title')).waitFor();
    await saveScreenshot(app, 'web-error');

    await openAddress(app, `${origin}/recipe`);
    await app.tapControl(app.t('webPage.addCapture'));
    const capturesRow = app.getText(app.t('webPage.captures', { captureCount: 1 }));
    await capturesRow.waitFor();
    await saveScreenshot(app, 'web-loaded');

    await capturesRow.click();
    await readLiveStrip(app);
    await saveScreenshot(app, 'web-captures');
  }));
