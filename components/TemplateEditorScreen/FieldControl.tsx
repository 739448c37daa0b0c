import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import TextField from '@/components/ui/TextField';
import { colors } from '@/components/ui/theme';
import type { KeyedField } from '@/templates/fields';
import type { FieldValues, TemplateKind } from '@/types/template';

import ChoiceControl from './ChoiceControl';
import DateControl from './DateControl';
import ListControl from './ListControl';
import NumberControl from './NumberControl';

interface FieldControlProps {
  kind: TemplateKind;
  field: KeyedField;
  values: FieldValues;
  placeholder?: string;
  error?: string;
  onChange: (value: string) => void;
}

/** The control that fits a field's type, with its label and validation message. */
export default function FieldControl({
  kind,
  field,
  values,
  placeholder,
  error,
  onChange,
}: FieldControlProps) {
  const { t } = useTranslation();
  const label = t(`templates.fields.${field.key}`);
  const value = values[field.key] ?? '';
  const controlProps = { label, value, onChange };
  const textProps = {
    label,
    value,
    error,
    placeholder: placeholder && t('templates.placeholder', { example: placeholder }),
    onChangeText: onChange,
  };
  const errorText = error !== undefined && (
    <AppText role="alert" variant="secondary" color={colors.actionText}>
      {error}
    </AppText>
  );

  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...textProps}
          multiline={field.isMultiline}
          keyboardType={field.keyboardType}
          autoCorrect={!field.isLiteral}
          autoCapitalize={field.isLiteral ? 'none' : 'sentences'}
        />
      );
    case 'lines':
      return <TextField {...textProps} multiline hint={t('templates.linesHint')} />;
    case 'list':
      return (
        <>
          <ListControl
            {...controlProps}
            field={field}
            values={values}
            placeholder={textProps.placeholder}
          />
          {errorText}
        </>
      );
    case 'choice':
      return <ChoiceControl {...controlProps} field={field} kind={kind} />;
    case 'number':
      return <NumberControl {...controlProps} field={field} />;
    case 'date':
      return (
        <>
          <DateControl {...controlProps} field={field} />
          {errorText}
        </>
      );
  }
}
