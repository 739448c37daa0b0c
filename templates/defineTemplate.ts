import type { FieldErrors, FieldKey, FieldValues } from '@/types/template';
import type { CapturableBlock } from '@/types/view';

import type { Field, KeyedField, TemplateContext } from './fields';
import { validateField } from './validateField';

type FieldMap = Partial<Record<FieldKey, Field>>;

/** The typed value of each field: text, lines, rows, an option, a number or a date. */
export type ParsedValues<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends Field ? ReturnType<Fields[Key]['parseValue']> : never;
};

interface TemplateSource<Fields> {
  /** In the order of the form. */
  fields: Fields;
  /** Rules beyond those that the fields declare. */
  findErrors?: (values: ParsedValues<Fields>, context: TemplateContext) => FieldErrors;
  buildBlocks: (values: ParsedValues<Fields>, context: TemplateContext) => CapturableBlock[];
}

export interface TemplateDefinition {
  fields: KeyedField[];
  listVisibleFields: (values: FieldValues) => KeyedField[];
  findErrors: (values: FieldValues, context: TemplateContext) => FieldErrors;
  /** Expects `values` without errors. */
  buildBlocks: (values: FieldValues, context: TemplateContext) => CapturableBlock[];
}

/** Wraps a builder of typed values in the string-valued interface that the editor uses. */
export function defineTemplate<Fields extends FieldMap>(
  source: TemplateSource<Fields>,
): TemplateDefinition {
  const fields = (Object.entries(source.fields) as [FieldKey, Field][]).map(
    ([key, field]): KeyedField => ({ ...field, key }),
  );

  function parseValues(values: FieldValues, context: TemplateContext) {
    const entries = fields.map(({ key, parseValue }) => [
      key,
      parseValue(values[key] ?? '', context),
    ]);
    return Object.fromEntries(entries) as ParsedValues<Fields>;
  }

  function listVisibleFields(values: FieldValues): KeyedField[] {
    return fields.filter(({ visibleWhen }) => {
      const choice = fields.find(({ key }) => key === visibleWhen?.key);
      if (choice?.type !== 'choice') return true;
      return visibleWhen?.options.includes(choice.parseValue(values[choice.key] ?? ''));
    });
  }

  function findErrors(values: FieldValues, context: TemplateContext): FieldErrors {
    const errors: FieldErrors = {};
    for (const field of listVisibleFields(values)) {
      const error = validateField(field, values[field.key] ?? '');
      if (error) errors[field.key] = error;
    }
    return { ...source.findErrors?.(parseValues(values, context), context), ...errors };
  }

  return {
    fields,
    listVisibleFields,
    findErrors,
    buildBlocks: (values, context) => source.buildBlocks(parseValues(values, context), context),
  };
}
