import { test } from '../support/fixtures';
import { selectGrade, selectOption } from '../support/study';
import { saveScreenshot } from './saveScreenshot';

test('Study tab and arithmetic', async ({ app }) => {
  await app.openRoute('/study');
  await selectGrade(app, 2);
  await saveScreenshot(app, 'study-default');

  await app.tapControl(app.t('arithmetic.title'));
  await saveScreenshot(app, 'arithmetic-default');

  await selectOption(
    app,
    app.t('arithmetic.range'),
    app.t('arithmetic.rangeName', { maxValue: 5 }),
  );
  await selectOption(app, app.t('arithmetic.regrouping'), app.t('arithmetic.regroupingModes.with'));
  await saveScreenshot(app, 'arithmetic-impossible-settings');
});

test('Chinese', async ({ app }) => {
  await app.openRoute('/study/chinese');
  await selectGrade(app, 3);
  await saveScreenshot(app, 'chinese-lesson');

  await app.tapControl(app.t('chinese.dictation'));
  await saveScreenshot(app, 'chinese-dictation');
  await app.tapControl(app.t('common.back'));

  await app.tapControl(app.t('chinese.grid.title'));
  await saveScreenshot(app, 'chinese-grid');
  await app.tapControl(app.t('chinese.grid.typed'), 'radio');
  await saveScreenshot(app, 'chinese-grid-empty');
  await app.tapControl(app.t('common.back'));

  await app.tapControl(app.t('chinese.sections.idioms'), 'radio');
  await app.tapControl(/全力以赴/, 'checkbox');
  await saveScreenshot(app, 'chinese-idioms');
  await app.fillField(app.t('chinese.searchIdioms'), 'xyz');
  await saveScreenshot(app, 'chinese-no-results');

  await app.tapControl(app.t('chinese.sections.texts'), 'radio');
  await saveScreenshot(app, 'chinese-texts');
  await app.tapControl(/静夜思/);
  await app.tapControl(app.t('chinese.recitationModes.alternateClauses'), 'radio');
  await saveScreenshot(app, 'chinese-recitation');
});

test('English', async ({ app }) => {
  await app.openRoute('/study/english');
  await app.tapControl(app.t('english.markAll'));
  await app.tapControl(app.t('english.changeBook'));
  await saveScreenshot(app, 'english-books');

  await app.tapControl(/CET-4|四级/, 'radio');
  await app.tapControl(/^system/, 'checkbox');
  await saveScreenshot(app, 'english-today');
});

test('Japanese', async ({ app }) => {
  await app.openRoute('/study/japanese');
  await saveScreenshot(app, 'japanese-empty');
  await app.fillField(app.t('japanese.sourceText'), 'ケンは寿司を食べました');
  await saveScreenshot(app, 'japanese-translation');

  await app.tapControl(app.t('japanese.sections.kana'), 'radio');
  await saveScreenshot(app, 'japanese-kana');

  await app.tapControl(app.t('japanese.sections.phrases'), 'radio');
  await saveScreenshot(app, 'japanese-phrases');
});
