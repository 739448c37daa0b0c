import { TEMPLATES } from '@/templates/definitions';
import { getExampleValues } from '@/templates/exampleValues';
import type { FieldValues, TemplateKind } from '@/types/template';
import { formatLocalDate } from '@/utils/localDate';

import type { AppDriver } from './AppDriver';

/** Types `values`, by default the kind's example, into the open template editor. */
export async function fillTemplate(
  app: AppDriver,
  kind: TemplateKind,
  values?: FieldValues,
): Promise<void> {
  const language = await app.page.evaluate(() => navigator.language);
  const context = { t: app.t, language, today: formatLocalDate(Date.now()) };
  const typedValues = values ?? getExampleValues(kind, context);

  for (const field of TEMPLATES[kind].fields) {
    const value = typedValues[field.key];
    const label = app.t(`templates.fields.${field.key}`);
    if (value === undefined) continue;
    if (field.type === 'list') {
      const columnLabel = field.getColumnLabels?.(context, typedValues)[0] ?? label;
      await app.fillField(app.t('templates.rowLabel', { label: columnLabel, rowNumber: 1 }), value);
    } else if (field.type === 'date') {
      await app.tapControl(new RegExp(`^${label}: `));
      await app.tapControl(app.t('templates.nextMonth'));
      await app.tapControl(/15/, 'radio');
    } else if (field.type === 'text' || field.type === 'lines') {
      await app.fillField(label, value);
    }
  }
}

/** Waits until the live strip shows the current values. */
export async function waitForCapturedStrip(app: AppDriver): Promise<void> {
  await app.page
    .locator('[aria-busy=false] > [data-testid=live-strip][aria-busy=false] img')
    .first()
    .waitFor();
}

export async function saveAsTemplate(app: AppDriver, name: string): Promise<void> {
  await app.tapControl(app.t('common.save'));
  await app.fillField(app.t('templates.templateName'), name);
  await app.tapControl(app.t('common.save'));
  await app.getText(app.t('templates.saved')).waitFor();
}
