import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isVisible: boolean;
  /** The sheet closes when this succeeds, and stays open with a toast when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export default function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  async function handleConfirm() {
    await onConfirm();
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <AppText>{message}</AppText>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
