import { TEXT_MODES } from '@/stripBuilders/buildTextStrip';

import { connectFakePrinter, setPrinterTimeScale } from '../support/fakePrinter';
import { test } from '../support/fixtures';
import {
  createLandscapeFiles,
  openPreview,
  previewText,
  readLiveStrip,
} from '../support/imageAndTextTools';
import { saveScreenshot } from './saveScreenshot';

const NOTE =
  '周末计划 Weekend ☀\n☐ 复习分数的加减法\n☐ Read chapter 4 📚\n☐ 给奶奶打电话 ❤\n✓ Water the plants 🌱\n';
const SAMPLE_TEXTS = {
  normal: NOTE,
  banner: '生日快乐',
  small: NOTE.repeat(2),
  fixedLength: '八年级数学 Math',
  vertical: '床前明月光，\n疑是地上霜。\n举头望明月，\n低头思故乡。',
};

test('text print', async ({ app }) => {
  await app.openRoute('/tools/text');
  await saveScreenshot(app, 'text-empty');
  for (const mode of TEXT_MODES) {
    await app.tapControl(app.t(`textPrint.modes.${mode}`), 'radio');
    await app.fillField(app.t('textPrint.text'), SAMPLE_TEXTS[mode]);
    await readLiveStrip(app);
    await saveScreenshot(app, `text-${mode}`);
  }
  await app.tapControl(app.t('textPrint.modes.fixedLength'), 'radio');
  await app.fillField(app.t('textPrint.text'), SAMPLE_TEXTS.fixedLength.repeat(150));
  await app.getText(app.t('textPrint.tooSmall')).scrollIntoViewIfNeeded();
  await saveScreenshot(app, 'text-too-small');
});

test('print preview', async ({ app }) => {
  await app.openRoute('/tools/text');
  await connectFakePrinter(app);
  await previewText(app, `${NOTE}\n`.repeat(9));
  await saveScreenshot(app, 'preview-default');

  for (let copyCount = 1; copyCount < 9; copyCount++) {
    await app.tapControl(app.t('common.increase', { label: app.t('preview.copies') }));
  }
  await app.tapControl(app.t('common.print'));
  await saveScreenshot(app, 'preview-long-print');

  await setPrinterTimeScale(app, 1);
  await app.tapControl(app.t('preview.longPrint.confirm'));
  await app.getText(app.t('printer.queue.printingCopy', { copyNumber: 1, copyCount: 9 })).waitFor();
  await saveScreenshot(app, 'preview-printing');
});

test('image', async ({ app }) => {
  await app.openRoute('/tools/image');
  await saveScreenshot(app, 'image-empty');
  await app.pickFiles(app.t('photo.choosePhoto'), createLandscapeFiles(1));
  await readLiveStrip(app);
  await saveScreenshot(app, 'image-style');
  await app.tapControl(app.t('image.ditherStyles.halftone'), 'radio');
  await app.tapControl(app.t('image.adjust'), 'tab');
  await saveScreenshot(app, 'image-adjust');
  await app.tapControl(app.t('image.crop'));
  await saveScreenshot(app, 'image-crop');
});

test('split', async ({ app }) => {
  await app.openRoute('/tools/split');
  await app.pickFiles(app.t('photo.choosePhoto'), createLandscapeFiles(1));
  await app.tapControl(app.t('image.stripCount', { stripCount: 3 }), 'radio');
  await readLiveStrip(app);
  await saveScreenshot(app, 'split-default');
  await openPreview(app);
  await saveScreenshot(app, 'preview-pages');
});

test('collage', async ({ app }) => {
  await app.openRoute('/tools/collage');
  await saveScreenshot(app, 'collage-empty');
  await app.pickFiles(app.t('image.addPhotos'), createLandscapeFiles(3));
  await readLiveStrip(app);
  await saveScreenshot(app, 'collage-default');
  await app.tapControl(app.t('image.photoNumber', { number: 1 }), 'checkbox');
  await saveScreenshot(app, 'collage-selected');
});
