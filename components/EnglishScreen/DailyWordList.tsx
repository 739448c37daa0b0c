import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DividedCard from '@/components/Study/DividedCard';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import SectionHeader from '@/components/ui/SectionHeader';
import { useAppDispatch } from '@/hooks/redux';
import { useWordBookSettings } from '@/hooks/useWordBookSettings';
import { markWords, type WordChange, type WordPlan } from '@/redux/wordPlanSlice';
import type { Word } from '@/study/english/content';

import WordRow from './WordRow';

export default function DailyWordList({ plan, words }: { plan: WordPlan; words: Word[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { selectBook } = useWordBookSettings();
  const [undoStack, setUndoStack] = useState<WordChange[]>([]);
  const { query, learnedTerms } = plan;
  const unlearnedTerms = plan.terms.filter((term) => !learnedTerms.includes(term));

  async function handleChange(terms: string[], isLearned: boolean) {
    // A book that has progress must not be replaced when the grade changes.
    selectBook(query.bookId);
    await dispatch(markWords({ query, terms, isLearned })).unwrap();
    setUndoStack((stack) => [{ terms, isLearned: !isLearned }, ...stack]);
  }

  async function handleUndo() {
    const [inverseChange] = undoStack;
    await dispatch(markWords({ query, ...inverseChange })).unwrap();
    setUndoStack((stack) => stack.filter((change) => change !== inverseChange));
  }

  return (
    <>
      <SectionHeader
        title={t('english.today', { learnedCount: learnedTerms.length, wordCount: words.length })}
      >
        <IconButton
          icon="undo"
          label={t('common.undo')}
          isOutlined
          isDisabled={undoStack.length === 0}
          onPress={handleUndo}
        />
        <Button
          label={t('english.markAll')}
          variant="secondary"
          isCompact
          isDisabled={unlearnedTerms.length === 0}
          onPress={() => handleChange(unlearnedTerms, true)}
        />
      </SectionHeader>
      <DividedCard>
        {words.map((word) => (
          <WordRow
            key={word.term}
            word={word}
            isLearned={learnedTerms.includes(word.term)}
            onChange={(isLearned) => handleChange([word.term], isLearned)}
          />
        ))}
      </DividedCard>
      {unlearnedTerms.length === 0 && (
        <Notice tone="green" icon="check-circle-outline" message={t('english.dayFinished')} />
      )}
    </>
  );
}
