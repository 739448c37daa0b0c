import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useEffect, useRef } from 'react';

import QueryStatus from '@/components/QueryStatus';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import FloatingAction from '@/components/ui/FloatingAction';
import { layout, spacing } from '@/components/ui/theme';
import type { WrongQuestion } from '@/db/schema';
import { EMPTY_QUESTION_FILTER } from '@/types/mistake';

import FilterBar from './FilterBar';
import ListSummary from './ListSummary';
import QuestionCard from './QuestionCard';
import type { QuestionListState } from './useQuestionList';

export default function QuestionList({ list }: { list: QuestionListState }) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<WrongQuestion>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.filter]);

  const noMatchState = (
    <EmptyState
      icon="text-search"
      title={t('mistakes.list.noMatchTitle')}
      message={t('mistakes.list.noMatchMessage')}
    >
      <Button
        label={t('mistakes.list.clearFilters')}
        variant="secondary"
        onPress={() => list.updateFilter(EMPTY_QUESTION_FILTER)}
      />
    </EmptyState>
  );

  return (
    <>
      <View style={styles.controls}>
        <View style={layout.column}>
          <FilterBar filter={list.filter} onChange={list.updateFilter} />
        </View>
        <ListSummary list={list} />
      </View>
      <FlatList
        ref={listRef}
        data={list.query.value?.questions}
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            today={list.today}
            isSelected={list.selectedIds?.includes(item.id)}
            onToggle={list.toggleSelection}
          />
        )}
        ListEmptyComponent={list.query.value ? noMatchState : <QueryStatus query={list.query} />}
        onEndReached={list.loadNextPage}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, layout.floatingActionInset]}
      />
      {!list.selectedIds && list.query.value?.matchCount !== 0 && (
        <FloatingAction
          label={t('mistakes.list.capture')}
          icon="camera"
          onPress={() => router.navigate('/capture')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingTop: 1, paddingHorizontal: spacing.lg },
});
