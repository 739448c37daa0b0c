import { test as baseTest, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '@/locales/en';
import zhHans from '@/locales/zh-Hans';

import { AppDriver } from './AppDriver';
import { API_PORT } from './environment';

/** Provides `app`, a fresh install in the project's language. An uncaught error fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provideFixture) => {
    const t = await createInstance().init({
      resources: { en: { translation: en }, zh: { translation: zhHans } },
      lng: locale,
      interpolation: { escapeValue: false },
    });
    await page.addInitScript((port) => (globalThis.devApiPort = port), API_PORT);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await provideFixture(new AppDriver(page, t));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
