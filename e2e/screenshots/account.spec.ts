import { test } from '../support/fixtures';
import { createUniqueEmail, requestCode } from '../support/signIn';
import { saveScreenshot } from './saveScreenshot';

test('sign-in', async ({ app }) => {
  await app.openRoute('/me');
  await saveScreenshot(app, 'me-signed-out');

  await app.tapControl(app.t('common.signIn'));
  await saveScreenshot(app, 'sign-in-email');

  const code = await requestCode(app, createUniqueEmail());
  await app.fillField(app.t('account.code'), code.slice(0, 3));
  await saveScreenshot(app, 'sign-in-code');

  await app.fillField(app.t('account.code'), code === '000000' ? '111111' : '000000');
  await app.getText(app.t('errors.invalid_code')).waitFor();
  await saveScreenshot(app, 'sign-in-wrong-code');

  await app.fillField(app.t('account.code'), code);
  await app.getControl(app.t('me.signOut')).waitFor();
  await saveScreenshot(app, 'me-signed-in');

  await app.tapControl(new RegExp(`^${app.t('me.links.settings.title')}`));
  await saveScreenshot(app, 'settings-default');

  await app.tapControl(new RegExp(`^${app.t('me.erasure.deleteAccount.action')}`));
  await saveScreenshot(app, 'settings-delete-account');

  await app.tapControl(app.t('common.cancel'));
  await app.tapControl(app.t('me.credits.title'));
  await saveScreenshot(app, 'credits-default');
});

test('unknown link', async ({ app }) => {
  await app.openRoute('/no-such-page');
  await saveScreenshot(app, 'not-found-default');
});
