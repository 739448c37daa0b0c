import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import LoadingState from '@/components/ui/LoadingState';
import { getErrorMessage } from '@/utils/errors';

interface QueryStatusProps {
  query: { error: unknown; reloadValue: () => void };
}

/** The loading or failed state of a database query that has no value. */
export default function QueryStatus({ query }: QueryStatusProps) {
  const { t } = useTranslation();
  if (query.error === undefined) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="coral"
      title={t('common.crash.title')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} onPress={query.reloadValue} />
    </EmptyState>
  );
}
