import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { createWorksheetPhoto } from './worksheetPhoto';

/** Opens Capture from the empty Mistakes list, with a photo of `questionsHtml`. */
export async function pickWorksheet(app: AppDriver, questionsHtml: string[]): Promise<void> {
  await app.pickFiles(app.t('photo.choosePhoto'), await createWorksheetPhoto(app, questionsHtml));
  await app.getControl(app.t('photo.cropArea'), 'img').waitFor();
}

/** Drags the bottom handle of an uncropped photo up, which leaves `heightFraction` of it. */
export async function cropToTop(app: AppDriver, heightFraction: number): Promise<void> {
  const cropArea = app.getControl(app.t('photo.cropArea'), 'img');
  await cropArea.waitFor();
  const box = await cropArea.boundingBox();
  if (!box) throw new Error('The crop area has no bounding box');
  const centerX = box.x + box.width / 2;
  await app.page.mouse.move(centerX, box.y + box.height);
  await app.page.mouse.down();
  await app.page.mouse.move(centerX, box.y + heightFraction * box.height, { steps: 5 });
  await app.page.mouse.up();
}

/** Answers the first capture's questions with math and `grade`. */
export async function chooseFirstDetails(app: AppDriver, grade: number): Promise<void> {
  await app.tapControl(app.t('common.subjects.math'), 'radio');
  await app.tapControl(app.t('common.gradeName', { grade }), 'radio');
}

/** Takes one question from the empty Mistakes list to the screen with its matches. */
export async function captureFirstQuestion(
  app: AppDriver,
  questionHtml: string,
  grade = 3,
): Promise<void> {
  await pickWorksheet(app, [questionHtml]);
  await app.tapControl(app.t('capture.next'));
  await chooseFirstDetails(app, grade);
  await app.getControl(app.t('common.edit')).waitFor({ timeout: 120_000 });
}

export function getMatches(app: AppDriver): Locator {
  return app.page.getByRole('radio', { name: /\d+%/ });
}
