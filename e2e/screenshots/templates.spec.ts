import { GALLERY_KINDS } from '@/types/template';

import { test } from '../support/fixtures';
import { fillTemplate, saveAsTemplate, waitForCapturedStrip } from '../support/templates';
import { saveScreenshot } from './saveScreenshot';

test('template gallery', async ({ app }) => {
  await app.openRoute('/tools/templates?kind=mine');
  await saveScreenshot(app, 'templates-empty');

  const designs = { label: 'pantry', sticky: 'taped', todo: 'clipboard', card: 'modern' } as const;
  for (const kind of GALLERY_KINDS) {
    await app.tapControl(app.t(`templates.categories.${kind}`), 'radio');
    await app.tapControl(app.t(`templates.options.${designs[kind]}`));
    if (kind !== 'sticky') await fillTemplate(app, kind);
    await waitForCapturedStrip(app);
    await saveScreenshot(app, `template-editor-${kind}`);
    if (kind === 'label') {
      await app.tapControl(app.t('templates.options.food'), 'radio');
      await waitForCapturedStrip(app);
      await saveScreenshot(app, 'template-editor-designs');
    }
    await app.tapControl(app.t('common.back'));
    await saveScreenshot(app, `templates-${kind}`);
  }
});

test('tools and everyday prints', async ({ app }) => {
  await app.openRoute('/tools');
  await saveScreenshot(app, 'tools-default');

  for (const kind of ['wifiCard', 'timetable', 'calendar', 'useByLabel', 'squaredPaper'] as const) {
    await app.tapControl(app.t(`tools.names.${kind}`));
    await fillTemplate(app, kind);
    await waitForCapturedStrip(app);
    await saveScreenshot(app, `template-editor-${kind}`);
    await app.tapControl(app.t('common.back'));
  }

  await app.fillField(app.t('tools.search'), app.t('tools.names.label'));
  await saveScreenshot(app, 'tools-search');
  await app.fillField(app.t('tools.search'), 'xylophone');
  await saveScreenshot(app, 'tools-no-results');
  await app.tapControl(app.t('tools.showAll'));
  await saveScreenshot(app, 'tools-recent');
});

test('my templates', async ({ app }) => {
  await app.openRoute('/tools');
  await app.tapControl(app.t('tools.names.countdown'));
  await app.tapControl(new RegExp(app.t('templates.chooseDate')));
  await saveScreenshot(app, 'template-editor-date');
  await app.tapControl(app.t('common.close'));
  await waitForCapturedStrip(app);
  await app.tapControl(app.t('common.preview'));
  await saveScreenshot(app, 'template-editor-invalid', { includesToast: true });
  await app.tapControl(app.t('common.back'));

  for (const kind of ['calendar', 'wifiCard', 'rewardChart'] as const) {
    await app.tapControl(app.t(`tools.names.${kind}`));
    await fillTemplate(app, kind);
    await saveAsTemplate(app, app.t(`tools.names.${kind}`));
    await app.tapControl(app.t('common.back'));
  }
  await app.tapControl(app.t('tools.names.myTemplates'));
  await app.getText(app.t('templates.print.scanToJoin')).waitFor();
  await saveScreenshot(app, 'templates-mine');
  await app.tapControl(app.t('templates.manage', { name: app.t('tools.names.wifiCard') }));
  await saveScreenshot(app, 'templates-manage');
});
