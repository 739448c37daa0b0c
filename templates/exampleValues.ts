import type { FieldValues, TemplateKind } from '@/types/template';
import type { CapturableBlock } from '@/types/view';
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
 * Builds the blocks of any `values`. Valid values are used as they are. Otherwise each invalid field
 * takes its example, and a form without any text takes all of them.
 */
export function buildDisplayedBlocks(
  kind: TemplateKind,
  values: FieldValues,
  context: TemplateContext,
): CapturableBlock[] {
  const { fields, findErrors, buildBlocks } = TEMPLATES[kind];
  const errors = findErrors(values, context);
  if (Object.keys(errors).length === 0) return buildBlocks(values, context);

  const examples = getExampleValues(kind, context);
  const isBlank = fields.every(({ key }) => !(key in examples && values[key]?.trim()));
  const displayedValues = isBlank ? { ...values, ...examples } : { ...values };
  for (const { key } of fields) {
    if (key in errors) displayedValues[key] = examples[key];
  }
  return buildBlocks(displayedValues, context);
}
