import type { FieldErrors, FieldValues, TemplateKind } from '@/types/template';
import { addLocalDays } from '@/utils/localDate';

import { TEMPLATES } from './definitions';
import type { TemplateContext } from './fields';

const EXAMPLE_COUNTDOWN_DAY_COUNT = 21;

/** Returns the values that thumbnails and placeholders show. They are never printed or saved. */
export function getExampleValues(kind: TemplateKind, { t, today }: TemplateContext): FieldValues {
  return {
    ...t(`templateExamples.${kind}`, { returnObjects: true }),
    eventDate: addLocalDays(today, EXAMPLE_COUNTDOWN_DAY_COUNT),
  };
}

/**
 * Returns values that the live strip can show while the form has `errors`: each invalid field takes
 * its example, and a form without any text takes all of them.
 */
export function substituteExamples(
  kind: TemplateKind,
  values: FieldValues,
  errors: FieldErrors,
  context: TemplateContext,
): FieldValues {
  const keys = TEMPLATES[kind].fields.map(({ key }) => key);
  const invalidKeys = keys.filter((key) => key in errors);
  if (invalidKeys.length === 0) return values;

  const examples = getExampleValues(kind, context);
  const exampleKeys = keys.filter((key) => key in examples);
  const isBlank = exampleKeys.every((key) => !values[key]?.trim());
  const replacedKeys = isBlank ? [...exampleKeys, ...invalidKeys] : invalidKeys;
  return { ...values, ...Object.fromEntries(replacedKeys.map((key) => [key, examples[key]])) };
}
