import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import Button from './Button';

export interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  /** `onClose` follows when this succeeds; a failure shows a toast instead. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** The content of a `ConfirmSheet`, which an open `BottomSheet` can show in place of its own. */
export default function Confirmation({
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationProps) {
  const { t } = useTranslation();

  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  return (
    <>
      <AppText>{message}</AppText>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}
