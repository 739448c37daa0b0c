import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { FieldKey, FieldValues, OptionName } from '@/types/template';
import { clampNumber } from '@/utils/clampNumber';

import { parseRows, splitLines } from './listRows';

export interface TemplateContext {
  t: TFunction;
  /** A BCP 47 tag. */
  language: string;
  /** A local calendar date, `yyyy-MM-dd`. */
  today: string;
}

interface FieldOptions {
  isRequired?: boolean;
  /** Shows and validates the field only while the choice at `key` is one of `options`. */
  visibleWhen?: { key: FieldKey; options: readonly OptionName[] };
}

interface TextOptions extends FieldOptions {
  maxLength: number;
  isMultiline?: boolean;
  /** Turns off autocorrection and capitalization, for addresses and codes. */
  isLiteral?: boolean;
  /** Keeps leading and trailing spaces, which are part of a network name or password. */
  keepsWhitespace?: boolean;
  keyboardType?: 'phone-pad' | 'email-address' | 'url' | 'ascii-capable';
}

interface LinesOptions extends FieldOptions {
  /** Per line, or per cell of a list. */
  maxLength: number;
  maxRowCount: number;
}

interface ListOptions extends LinesOptions {
  /** Keeps the blank rows before the last entry, where a row's position has a meaning. */
  keepsBlankRows?: boolean;
  /** Without it, the list has one column. */
  getColumnLabels?: (context: TemplateContext, values: FieldValues) => string[];
}

interface NumberOptions extends FieldOptions {
  min: number;
  max: number;
  defaultValue: number;
  step?: number;
  unit?: 'mm' | 'hour';
}

export function createTextField(options: TextOptions) {
  const parseValue = (value: string) => (options.keepsWhitespace ? value : value.trim());
  return { type: 'text' as const, ...options, parseValue };
}

/** One text box whose non-blank lines are the items. */
export function createLinesField(options: LinesOptions) {
  const parseValue = (value: string) =>
    splitLines(value)
      .map((line) => line.trim())
      .filter(Boolean);
  return { type: 'lines' as const, ...options, parseValue };
}

/** A growing list of rows, each with one input per column. */
export function createListField(options: ListOptions) {
  const parseValue = (value: string) =>
    parseRows(value.trimEnd())
      .map((cells) => cells.map((cell) => cell.trim()))
      .filter((cells) => options.keepsBlankRows === true || cells.some(Boolean));
  return { type: 'list' as const, ...options, parseValue };
}

/** The first option is the default. */
export function createChoiceField<Option extends OptionName>(
  options: readonly Option[],
  fieldOptions: FieldOptions = {},
) {
  const parseValue = (value: string) => options.find((option) => option === value) ?? options[0];
  return { type: 'choice' as const, ...fieldOptions, options, parseValue };
}

/** A choice among the keys of `table`. */
export function createKeyField<Option extends OptionName>(
  table: Record<Option, unknown>,
  fieldOptions?: FieldOptions,
) {
  return createChoiceField(Object.keys(table) as Option[], fieldOptions);
}

export function createNumberField(options: NumberOptions) {
  const parseValue = (value: string) =>
    /^\d+$/.test(value)
      ? clampNumber(Number(value), options.min, options.max)
      : options.defaultValue;
  return { type: 'number' as const, ...options, parseValue };
}

/** An optional date follows the current day until the user picks another one. */
export function createDateField(options: FieldOptions & { isMonth?: boolean } = {}) {
  const parseValue = (value: string, { today }: TemplateContext) => parseISO(value || today);
  return { type: 'date' as const, ...options, parseValue };
}

export type Field = ReturnType<
  | typeof createTextField
  | typeof createLinesField
  | typeof createListField
  | typeof createChoiceField<OptionName>
  | typeof createNumberField
  | typeof createDateField
>;

export type KeyedField<Type extends Field['type'] = Field['type']> = Extract<
  Field,
  { type: Type }
> & {
  key: FieldKey;
};
