import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MatchCard from '@/components/Match/MatchCard';
import SearchStatus from '@/components/Match/SearchStatus';
import { useMatchSearch } from '@/components/Match/useMatchSearch';
import PrintOptionsSheet from '@/components/Mistake/PrintOptionsSheet';
import QuestionText from '@/components/Mistake/QuestionText';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SectionHeader from '@/components/ui/SectionHeader';
import { usePrintQuestions } from '@/hooks/usePrintQuestions';
import { toggleItem } from '@/utils/toggleItem';

import type { QuestionProps } from './QuestionRoute';

/** Bank questions that resemble a saved one, to print for practice. */
export default function SimilarQuestions({ question }: QuestionProps) {
  const { t } = useTranslation();
  const { previewMatches } = usePrintQuestions();
  const search = useMatchSearch({
    q: question.text,
    subject: question.subject,
    grade: question.grade,
  });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // A question that lacks its figure cannot be solved.
  const matches = search.matches.filter(
    (match) => match.id !== question.bankQuestionId && !match.figureIsMissing,
  );
  const selectedMatches = matches.filter((match) => !excludedIds.includes(match.id));

  const footer = matches.length > 0 && (
    <Button
      label={t('mistakes.print.title', { count: selectedMatches.length })}
      icon="printer"
      isDisabled={selectedMatches.length === 0}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <Screen title={t('mistakes.detail.similar')} footer={footer}>
      <Card>
        <QuestionText text={question.text} format={question.textFormat} numberOfLines={4} />
      </Card>
      <SectionHeader title={t('mistakes.search.practice')} />
      <SearchStatus search={{ ...search, matches }} emptyMessage={t('mistakes.search.noSimilar')} />
      {matches.map((match) => (
        <MatchCard
          key={match.id}
          match={match}
          role="checkbox"
          isSelected={selectedMatches.includes(match)}
          onPress={() => setExcludedIds(toggleItem(excludedIds, match.id))}
        />
      ))}
      <PrintOptionsSheet
        questionCount={selectedMatches.length}
        isVisible={isSheetVisible}
        onPreview={() => previewMatches(selectedMatches)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
