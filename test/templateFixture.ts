import { createInstance } from 'i18next';

import en from '@/locales/en';
import zhHans from '@/locales/zh-Hans';
import { TEMPLATES } from '@/templates/definitions';
import type { TemplateContext } from '@/templates/fields';
import type { StripBlock } from '@/types/strip';
import type { FieldValues, TemplateKind } from '@/types/template';

/** Returns the context of a Wednesday, 22 September 2027. */
export function createTemplateContext(language: 'en' | 'zh-Hans' = 'en'): TemplateContext {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, 'zh-Hans': { translation: zhHans } },
    lng: language,
    interpolation: { escapeValue: false },
  });
  return { t: i18n.t, language, today: '2027-09-22' };
}

export const ENGLISH_CONTEXT = createTemplateContext();

/** Returns a template's blocks without its views, which only a running app can capture. */
export function buildStripBlocks(kind: TemplateKind, values: FieldValues): StripBlock[] {
  return TEMPLATES[kind]
    .buildBlocks(values, ENGLISH_CONTEXT)
    .filter((block) => block.type !== 'view');
}

/** Fills every text field to its length limit with `text`, and sets every number to its maximum. */
export function createLongValues(
  kind: TemplateKind,
  text: string,
  maxRowCount = Infinity,
): FieldValues {
  const values: FieldValues = {};
  for (const field of TEMPLATES[kind].fields) {
    if (field.type === 'number') values[field.key] = String(field.max);
    if (!('maxLength' in field)) continue;
    const cell = text.padEnd(field.maxLength, text).slice(0, field.maxLength);
    const columnLabels =
      field.type === 'list' ? field.getColumnLabels?.(ENGLISH_CONTEXT, values) : undefined;
    const row = Array<string>(columnLabels?.length ?? 1)
      .fill(cell)
      .join('\t');
    const rowCount = field.type === 'text' ? 1 : Math.min(field.maxRowCount, maxRowCount);
    values[field.key] = Array<string>(rowCount).fill(row).join('\n');
  }
  return values;
}
