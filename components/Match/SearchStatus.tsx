import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import LoadingState from '@/components/ui/LoadingState';
import Notice from '@/components/ui/Notice';
import { getErrorCode, getErrorMessage } from '@/utils/errors';

import type { MatchSearch } from './useMatchSearch';

/** Says why `search` has no matches to show, with the next step. */
export default function SearchStatus({
  search,
  emptyMessage,
}: {
  search: MatchSearch;
  emptyMessage: string;
}) {
  const { t } = useTranslation();

  if (!search.isSignedIn) {
    return (
      <Notice
        icon="account-outline"
        tone="blue"
        message={t('match.signedOut')}
        action={{ label: t('common.signIn'), onPress: () => router.navigate('/sign-in') }}
      />
    );
  }
  if (search.isLoading) return <LoadingState message={t('match.searching')} />;
  if (search.error !== undefined) {
    return (
      <Notice
        icon={getErrorCode(search.error) === 'offline' ? 'wifi-off' : 'cloud-alert-outline'}
        message={getErrorMessage(search.error)}
        action={{ label: t('common.retry'), onPress: search.retrySearch }}
      />
    );
  }
  return search.matches.length === 0 ? (
    <Notice icon="text-search" tone="blue" message={emptyMessage} />
  ) : null;
}
