import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import TextField from '@/components/ui/TextField';

const MAX_NAME_LENGTH = 40;

interface TemplateNameFormProps {
  initialName: string;
  /** One button each; the first is the main action. */
  actions: { label: string; onSubmit: (name: string) => unknown }[];
}

export default function TemplateNameForm({ initialName, actions }: TemplateNameFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const isBlank = name.trim() === '';
  return (
    <>
      <TextField
        label={t('templates.templateName')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        error={isBlank ? t('templates.errors.required') : undefined}
      />
      {actions.map(({ label, onSubmit }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          isDisabled={isBlank}
          onPress={() => onSubmit(name.trim())}
        />
      ))}
    </>
  );
}
