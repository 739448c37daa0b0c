import { randomUUID } from 'node:crypto';

import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';

export function createUniqueEmail(): string {
  return `lin.${randomUUID().slice(0, 8)}@example.com`;
}

/** Submits `email` on the open sign-in screen, and returns the code that the server sent. */
export async function requestCode(app: AppDriver, email: string): Promise<string> {
  await app.fillField(app.t('account.email'), email);
  await app.tapControl(app.t('account.sendCode'));
  await app.getControl(app.t('account.code'), 'textbox').waitFor();
  const response = await app.page.request.get(`${API_URL}/dev/sign-in-code`, { params: { email } });
  return ((await response.json()) as { code: string }).code;
}

/** Completes the open sign-in screen, which then returns to its caller. */
export async function completeSignIn(app: AppDriver, email = createUniqueEmail()): Promise<string> {
  await app.fillField(app.t('account.code'), await requestCode(app, email));
  await app.getText(app.t('account.signedIn')).waitFor();
  await app.page.waitForFunction(
    (text) => localStorage.getItem('slipwise:account')?.includes(text),
    email,
  );
  return email;
}

/** Starts the app, signs in as a new user and ends on the Mistakes tab. */
export async function signIn(app: AppDriver): Promise<string> {
  await app.openRoute('/sign-in');
  return completeSignIn(app);
}
