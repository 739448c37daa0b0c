import { test } from '../support/fixtures';
import { createUniqueEmail, requestCode } from '../support/signIn';
import { saveScreenshot } from './saveScreenshot';

test('sign-in', async ({ app }) => {
  await app.openRoute('/sign-in');
  await saveScreenshot(app, 'sign-in-email');

  const code = await requestCode(app, createUniqueEmail());
  await app.fillField(app.t('account.code'), code.slice(0, 3));
  await saveScreenshot(app, 'sign-in-code');

  await app.fillField(app.t('account.code'), code === '000000' ? '111111' : '000000');
  await app.getText(app.t('errors.invalid_code')).waitFor();
  await saveScreenshot(app, 'sign-in-wrong-code');

  await app.fillField(app.t('account.code'), code);
  await app.openTab('me');
  await saveScreenshot(app, 'me-signed-in');
});

test('unknown link', async ({ app }) => {
  await app.openRoute('/no-such-page');
  await saveScreenshot(app, 'not-found-default');
});
