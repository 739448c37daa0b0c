import { test, type Page } from '@playwright/test';
import path from 'node:path';

import type { AppDriver } from '../support/AppDriver';

/** Longer than the fade of a sheet and the slide of a toast, which signal no completion. */
const TRANSITION_DURATION_MS = 500;
const HIDDEN_TOAST_STYLE = '[data-testid="toastAnimatedContainer"] { display: none !important; }';

/** Waits for strips and thumbnails. A busy button is part of the state that a scenario shows. */
async function waitForRendering(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.querySelectorAll('[aria-busy="true"]:not([role="button"])')).every(
      (element) => !element.checkVisibility(),
    ),
  );
}

/**
 * Writes `<name>.png` in English and `<name>-zh.png` in Chinese; `name` is `<screen>-<state>`.
 * Toasts are hidden unless `includesToast` is true, because they outlast the step that shows them.
 */
export async function saveScreenshot(
  app: AppDriver,
  name: string,
  { includesToast = false } = {},
): Promise<void> {
  const suffix = test.info().project.name === 'zh' ? '-zh' : '';
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
  await waitForRendering(app.page);
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
  await app.page.screenshot({
    path: path.join(outputDirectory, `${name}${suffix}.png`),
    style: includesToast ? undefined : HIDDEN_TOAST_STYLE,
  });
}
