import type { AppDriver } from './AppDriver';

/** Opens the `Select` named `label`, chooses an option and waits for its sheet to close. */
export async function selectOption(
  app: AppDriver,
  label: string,
  optionName: string | RegExp,
): Promise<void> {
  await app.tapControl(new RegExp(`^${label}: `));
  await app.tapControl(optionName, 'radio');
  await app.getControl(optionName, 'radio').waitFor({ state: 'hidden' });
}

export async function selectGrade(app: AppDriver, grade: number): Promise<void> {
  await selectOption(app, app.t('common.grade'), app.t('common.gradeName', { grade }));
}
