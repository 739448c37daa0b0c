import type { Locator } from '@playwright/test';

import type { ReviewResult } from '@/types/mistake';

import type { AppDriver } from './AppDriver';

/** Starts the app at `path` with the questions of `dev/samples/`: three due, one reviewed today. */
export async function openSampleNotebook(app: AppDriver, path = '/'): Promise<void> {
  await app.openRoute(`${path}?sample`);
}

export function getQuestionCards(app: AppDriver, text?: string): Locator {
  return app.page.getByTestId('question-card').filter({ hasText: text, visible: true });
}

export async function openNotebookView(app: AppDriver, view: 'list' | 'review'): Promise<void> {
  await app.tapControl(app.t(`mistakes.views.${view}`), 'radio');
}

export function getResultButton(app: AppDriver, result: ReviewResult): Locator {
  return app.getControl(new RegExp(`^${app.t(`review.results.${result}`)}`));
}

/** Reviews the question on screen, and waits until it is replaced. */
export async function submitReview(app: AppDriver, result: ReviewResult): Promise<void> {
  const button = getResultButton(app, result);
  const buttonHandle = await button.elementHandle();
  await button.click();
  await buttonHandle.waitForElementState('hidden');
}
