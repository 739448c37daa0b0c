import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { getErrorMessage } from '@/utils/errors';

interface DocumentFailureProps {
  error: unknown;
  onChooseFile: () => Promise<void>;
  onRetry?: () => void;
}

export default function DocumentFailure({ error, onChooseFile, onRetry }: DocumentFailureProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('documents.failedTitle')}
      message={getErrorMessage(error)}
      icon="file-alert-outline"
      tone="coral"
    >
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        label={t('documents.chooseAnotherFile')}
        variant={onRetry ? 'secondary' : 'primary'}
        onPress={onChooseFile}
      />
    </EmptyState>
  );
}
