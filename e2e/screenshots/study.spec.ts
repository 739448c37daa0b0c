import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { selectGrade, selectOption } from '../support/study';
import { saveScreenshot } from './saveScreenshot';

async function saveEditorScreenshot(app: AppDriver, name: string): Promise<void> {
  await expect(app.page.getByTestId('live-strip').last()).toHaveAttribute('aria-busy', 'false');
  await saveScreenshot(app, name);
}

test('Study tab and arithmetic', async ({ app }) => {
  await app.openRoute('/study');
  await selectGrade(app, 2);
  await app.getControl(app.t('japanese.title')).locator('img').first().waitFor();
  await saveScreenshot(app, 'study-default');

  await app.tapControl(app.t('arithmetic.title'));
  await saveEditorScreenshot(app, 'arithmetic-default');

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
  await saveEditorScreenshot(app, 'chinese-dictation');
  await app.tapControl(app.t('common.back'));

  await app.tapControl(app.t('chinese.grid.title'));
  await saveEditorScreenshot(app, 'chinese-grid');
  await app.tapControl(app.t('chinese.grid.typed'), 'radio');
  await saveEditorScreenshot(app, 'chinese-grid-empty');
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
  await saveEditorScreenshot(app, 'chinese-recitation');
});

test('English', async ({ app }) => {
  await app.openRoute('/study/english');
  await app.tapControl(app.t('english.markAll'));
  await app.tapControl(app.t('english.changeBook'));
  await saveScreenshot(app, 'english-books');

  await app.tapControl(/CET-4|四级/, 'radio');
  await app.tapControl(/^system/, 'checkbox');
  await saveEditorScreenshot(app, 'english-today');
});

test('Japanese', async ({ app }) => {
  await app.openRoute('/study/japanese');
  await saveEditorScreenshot(app, 'japanese-empty');
  await app.fillField(app.t('japanese.sourceText'), 'ケンは寿司を食べました');
  await saveEditorScreenshot(app, 'japanese-translation');

  await app.tapControl(app.t('japanese.sections.kana'), 'radio');
  await saveEditorScreenshot(app, 'japanese-kana');

  await app.tapControl(app.t('japanese.sections.phrases'), 'radio');
  await saveEditorScreenshot(app, 'japanese-phrases');
});
