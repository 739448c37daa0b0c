import type { Field, KeyedField } from '@/templates/fields';

/** The props of the control for one field type. `value` is the stored string. */
export interface ControlProps<Type extends Field['type']> {
  field: KeyedField<Type>;
  label: string;
  value: string;
  onChange: (value: string) => void;
}
