import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TemplateNameForm from '@/components/Template/TemplateNameForm';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import type { SavedTemplate } from '@/db/schema';
import { useAppDispatch } from '@/hooks/redux';
import { removeTemplate, saveTemplate } from '@/redux/templatesSlice';
import { showToast } from '@/utils/toast';

interface ManageTemplateSheetProps {
  template: SavedTemplate;
  onClose: () => void;
}

export default function ManageTemplateSheet({ template, onClose }: ManageTemplateSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleRename(name: string) {
    await dispatch(saveTemplate({ ...template, name })).unwrap();
    onClose();
  }

  async function handleDelete() {
    await dispatch(removeTemplate(template.id)).unwrap();
    onClose();
    showToast('success', t('templates.deleted'));
  }

  if (isConfirming) {
    const closeConfirmation = () => setIsConfirming(false);
    return (
      <BottomSheet title={t('templates.deleteTitle')} isVisible onClose={closeConfirmation}>
        <Confirmation
          message={t('templates.deleteMessage', { name: template.name })}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onClose={closeConfirmation}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={template.name} isVisible onClose={onClose}>
      <TemplateNameForm
        initialName={template.name}
        actions={[{ label: t('templates.rename'), onSubmit: handleRename }]}
      />
      <Button
        label={t('templates.delete')}
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
    </BottomSheet>
  );
}
