import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button, { type ButtonProps } from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';

import { useScanDraft } from './useScanDraft';

/** A button for an action that discards the edited text. It asks first when there is any. */
export default function DiscardEditsButton(props: ButtonProps) {
  const { t } = useTranslation();
  const { draft } = useScanDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...props} onPress={draft.editedText ? () => setIsConfirming(true) : props.onPress} />
      <ConfirmSheet
        title={t('scanner.discard.title')}
        message={t('scanner.discard.message')}
        confirmLabel={t('scanner.discard.confirm')}
        isVisible={isConfirming}
        onConfirm={props.onPress}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
