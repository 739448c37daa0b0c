import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '@/components/ui/ListRow';
import ProgressBar from '@/components/ui/ProgressBar';
import { layout } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/redux';
import type { WordBook } from '@/study/english/content';

import { useBookName } from './useBookName';

export default function BookProgress({
  book,
  accessory,
}: {
  book: WordBook;
  accessory: ReactNode;
}) {
  const { t } = useTranslation();
  const name = useBookName(book);
  const learnedCount = useAppSelector(
    (state) => state.wordPlan.plan?.learnedCountByBookId[book.id] ?? 0,
  );
  const progressText = t('english.progress', { learnedCount, wordCount: book.terms.length });
  return (
    <View style={layout.column}>
      <ListRow
        title={name}
        subtitle={progressText}
        icon="book-open-variant"
        tone="violet"
        accessory={accessory}
      />
      <ProgressBar label={progressText} progress={learnedCount / book.terms.length} />
    </View>
  );
}
