import { test } from '@playwright/test';
import path from 'node:path';

import type { AppDriver } from '../support/AppDriver';

/** Longer than the fade of a sheet and the slide of a toast, which signal no completion. */
const TRANSITION_DURATION_MS = 500;

/** Writes `<name>.png` in English and `<name>-zh.png` in Chinese; `name` is `<screen>-<state>`. */
export async function saveScreenshot(app: AppDriver, name: string): Promise<void> {
  const suffix = test.info().project.name === 'zh' ? '-zh' : '';
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
  await app.page.screenshot({ path: path.join(outputDirectory, `${name}${suffix}.png`) });
}
