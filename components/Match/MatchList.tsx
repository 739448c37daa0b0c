import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionMatch } from '@/api/bankApi';
import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import { compareNumbers } from '@/study/compareNumbers';

import MatchCard, { MIN_MATCH_SCORE } from './MatchCard';

const MIN_VISIBLE_COUNT = 2;

interface MatchListProps {
  matches: QuestionMatch[];
  /** The student's text, whose numbers each match is compared with. */
  text: string;
  selectedMatch: QuestionMatch | null;
  onSelect: (match: QuestionMatch) => void;
}

/** Asks before it selects a match whose numbers differ from the student's. */
export default function MatchList({ matches, text, selectedMatch, onSelect }: MatchListProps) {
  const { t } = useTranslation();
  const [unconfirmedMatch, setUnconfirmedMatch] = useState<QuestionMatch | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  // Weak matches start collapsed, so that the choice to keep the photo stays in view.
  const visibleMatches = matches.filter(
    (match, index) =>
      isExpanded ||
      index < MIN_VISIBLE_COUNT ||
      match.score >= MIN_MATCH_SCORE ||
      match.id === selectedMatch?.id,
  );
  const hiddenCount = matches.length - visibleMatches.length;

  return (
    <>
      {visibleMatches.map((match) => {
        const comparison = compareNumbers(match.stem, text);
        const isSelected = match.id === selectedMatch?.id;
        const handlePress = comparison.isDifferent && !isSelected ? setUnconfirmedMatch : onSelect;
        return (
          <MatchCard
            key={match.id}
            match={match}
            comparison={comparison}
            isSelected={isSelected}
            onPress={() => handlePress(match)}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={t('match.showMore', { count: hiddenCount })}
          icon="chevron-down"
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ConfirmSheet
        title={t('match.confirm.title')}
        message={t('match.confirm.message')}
        confirmLabel={t('match.confirm.action')}
        isVisible={unconfirmedMatch !== null}
        onConfirm={() => unconfirmedMatch && onSelect(unconfirmedMatch)}
        onClose={() => setUnconfirmedMatch(null)}
      />
    </>
  );
}
