import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import TemplateNameForm from '@/components/Template/TemplateNameForm';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import type { SavedTemplate } from '@/db/schema';
import { useAppDispatch } from '@/hooks/redux';
import { saveTemplate } from '@/redux/templatesSlice';
import type { FieldValues, TemplateKind } from '@/types/template';
import { showToast } from '@/utils/toast';

interface SaveButtonProps {
  kind: TemplateKind;
  values: FieldValues;
  /** The template being edited, unless it is a built-in one. */
  savedTemplate?: SavedTemplate;
  /** Called once the changes to `savedTemplate` are stored, in it or in a copy. */
  onDraftSaved: () => void;
}

export default function SaveButton({ kind, values, savedTemplate, onDraftSaved }: SaveButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  async function saveValues(
    name: string,
    { id, createdAt } = { id: nanoid(), createdAt: Date.now() },
  ) {
    await dispatch(saveTemplate({ id, kind, name, fields: values, createdAt })).unwrap();
    setIsOpen(false);
    showToast('success', t('templates.saved'));
    if (!savedTemplate) return;
    onDraftSaved();
    router.setParams({ id });
  }

  const actions = savedTemplate
    ? [
        {
          label: t('templates.saveChanges'),
          onSubmit: (name: string) => saveValues(name, savedTemplate),
        },
        { label: t('templates.saveCopy'), onSubmit: saveValues },
      ]
    : [{ label: t('common.save'), onSubmit: saveValues }];

  return (
    <>
      <Button
        label={t('common.save')}
        icon="content-save-outline"
        variant="secondary"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <BottomSheet
        title={t('templates.saveTitle')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <TemplateNameForm
          initialName={savedTemplate?.name ?? t(`tools.names.${kind}`)}
          actions={actions}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '34%' },
});
