import { captureFirstQuestion } from './support/capture';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import type { AppDriver } from './support/AppDriver';

function readToken(app: AppDriver): Promise<string> {
  return app.page.evaluate(() => localStorage.getItem('dev:sessionToken') ?? '');
}

async function getSearchStatus(app: AppDriver, token: string): Promise<number> {
  const response = await app.page.request.get(`${API_URL}/questions/search?q=1`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.status();
}

async function confirmAccountDeletion(app: AppDriver): Promise<void> {
  await app.openTab('me');
  await app.tapControl(/^Settings/);
  await app.tapControl(/^Delete account/);
  await app.tapControl('Delete account');
}

test('signing out revokes the token', async ({ app }) => {
  await signIn(app);
  const token = await readToken(app);
  expect(await getSearchStatus(app, token)).toBe(200);

  await app.openTab('me');
  await app.tapControl('Sign out');

  await expect(app.getText('Not signed in')).toBeVisible();
  expect(await getSearchStatus(app, token)).toBe(401);
});

test('account deletion leaves no session, record, file or setting', async ({ app }) => {
  await signIn(app);
  const token = await readToken(app);
  await captureFirstQuestion(app, '一支笔4.6元，两支多少元？');
  await app.tapControl('Save');
  await app.tapControl('Done');

  await confirmAccountDeletion(app);

  await expect(app.getControl('Capture a question')).toBeVisible();
  expect(await getSearchStatus(app, token)).toBe(401);
  await expect.poll(() => app.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await app.page.evaluate(async () => (await caches.open('slipwise-files')).keys())).toEqual(
    [],
  );
});

test('an unconfirmed account deletion offers local erasure', async ({ app }) => {
  await signIn(app);
  await app.setOffline(true);

  await confirmAccountDeletion(app);

  await expect(app.getControl('Erase this phone anyway')).toBeVisible();
  expect(await readToken(app)).not.toBe('');
});
