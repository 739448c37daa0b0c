import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';

/** Clears the form, or restores the values of a saved template. */
export default function ResetButton({
  isSaved,
  onReset,
}: {
  isSaved: boolean;
  onReset: () => void;
}) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(isSaved ? 'templates.revert' : 'templates.reset');
  return (
    <>
      <Button
        label={label}
        icon="restore"
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={label}
        message={t(isSaved ? 'templates.revertMessage' : 'templates.resetMessage')}
        confirmLabel={label}
        isVisible={isConfirming}
        onConfirm={onReset}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
