import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionMatch } from '@/api/bankApi';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import { compareNumbers } from '@/study/compareNumbers';

import MatchCard from './MatchCard';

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

  return (
    <>
      {matches.map((match) => {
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
