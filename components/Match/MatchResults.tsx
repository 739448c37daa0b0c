import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionMatch, SearchQuery } from '@/api/bankApi';
import { getErrorCode } from '@/utils/errors';

import MatchList from './MatchList';
import SearchStatus from './SearchStatus';
import { useMatchSearch } from './useMatchSearch';

interface MatchResultsProps {
  query: SearchQuery;
  selectedMatch: QuestionMatch | null;
  onSelect: (match: QuestionMatch) => void;
  onTimeout?: () => void;
}

/** Searches the bank for `query`, and shows its matches or the reason why there are none. */
export default function MatchResults({
  query,
  selectedMatch,
  onSelect,
  onTimeout,
}: MatchResultsProps) {
  const { t } = useTranslation();
  const search = useMatchSearch(query);

  const hasTimedOut = getErrorCode(search.error) === 'timeout';
  const reportTimeout = useEffectEvent(() => onTimeout?.());
  useEffect(() => {
    if (hasTimedOut) reportTimeout();
  }, [hasTimedOut]);

  // A restored draft keeps its selection visible even when the repeated search fails.
  const isSelectionMissing =
    selectedMatch !== null && !search.matches.some(({ id }) => id === selectedMatch.id);
  const matches = isSelectionMissing ? [selectedMatch, ...search.matches] : search.matches;

  return (
    <>
      <SearchStatus search={search} emptyMessage={t('match.noMatch')} />
      <MatchList
        matches={matches}
        text={query.q}
        selectedMatch={selectedMatch}
        onSelect={onSelect}
      />
    </>
  );
}
