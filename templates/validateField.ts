import type { FieldError } from '@/types/template';

import type { Field } from './fields';

/** Checks the rules that a field declares: presence, length and row count. */
export function validateField(field: Field, value: string): FieldError | undefined {
  if (field.isRequired && value.trim() === '') return { code: 'required' };
  if (field.type === 'text' && field.parseValue(value).length > field.maxLength) {
    return { code: 'tooLong', limit: field.maxLength };
  }
  if (field.type === 'lines' || field.type === 'list') {
    const rows = field.parseValue(value);
    if (rows.length > field.maxRowCount) return { code: 'tooManyRows', limit: field.maxRowCount };
    if (rows.flat().some((text) => text.length > field.maxLength)) {
      return { code: 'entryTooLong', limit: field.maxLength };
    }
  }
  return undefined;
}
