import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Notice from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/redux';
import { selectIsSignedIn } from '@/redux/accountSlice';

import ImportProgress, { type ImportProps } from './ImportProgress';

/** Imports a picked file. A Word or PowerPoint file first needs sign-in and consent to upload. */
export default function ImportStep(props: ImportProps) {
  const { file, onClose } = props;
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [hasConsent, setHasConsent] = useState(false);

  if (file.format === 'pdf' || (hasConsent && isSignedIn)) {
    return (
      <Screen title={t('documents.title')} onBack={onClose}>
        <ImportProgress {...props} />
      </Screen>
    );
  }
  return (
    <Screen title={t('documents.title')} onBack={onClose}>
      <EmptyState
        title={t(isSignedIn ? 'documents.upload.title' : 'documents.upload.signedOutTitle')}
        message={t('documents.upload.message', { name: file.name })}
        icon="cloud-upload-outline"
        tone="blue"
      >
        {isSignedIn ? (
          <Button label={t('documents.upload.confirm')} onPress={() => setHasConsent(true)} />
        ) : (
          <Button label={t('common.signIn')} onPress={() => router.navigate('/sign-in')} />
        )}
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </EmptyState>
      <Notice message={t('documents.upload.hint')} tone="blue" />
    </Screen>
  );
}
