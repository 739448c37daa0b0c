import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ExamPaper } from '@/api/bankApi';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import LoadingState from '@/components/ui/LoadingState';
import Notice from '@/components/ui/Notice';
import { layout } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/redux';
import { useDraft } from '@/hooks/useDraft';
import { useStudyGrade } from '@/hooks/useStudyGrade';
import { selectCachedPapers } from '@/redux/papersSlice';

import PaperCard from './PaperCard';
import PaperDownload, { openPaper } from './PaperDownload';
import PaperFilterBar from './PaperFilterBar';
import { usePaperList, type PaperFilter } from './usePaperList';

const NO_FILTER: PaperFilter = {
  grade: undefined,
  subject: undefined,
  term: undefined,
  type: undefined,
};

const PROBLEM_APPEARANCES = {
  signedOut: { icon: 'account-outline', tone: 'blue' },
  offline: { icon: 'wifi-off', tone: 'amber' },
  unavailable: { icon: 'cloud-alert', tone: 'amber' },
} as const;

export default function PapersScreen() {
  const { t } = useTranslation();
  const cachedPapers = useAppSelector(selectCachedPapers);
  const { grade } = useStudyGrade();
  // A change of the user's grade starts a new filter.
  const { draft: filter, updateDraft: updateFilter } = useDraft<PaperFilter>(
    `paperFilter:${grade}`,
    useMemo(() => ({ grade }), [grade]),
  );
  const { papers, problem, isLoading, loadNextPage, reloadPapers } = usePaperList(filter);
  const [downloadingPaper, setDownloadingPaper] = useState<ExamPaper>();
  // Leaving cancels the download, so that the paper does not open over another screen.
  useFocusEffect(useCallback(() => () => setDownloadingPaper(undefined), []));

  const recoveryAction =
    problem === 'signedOut'
      ? { label: t('common.signIn'), onPress: () => router.navigate('/sign-in') }
      : { label: t('common.retry'), onPress: reloadPapers };

  function handlePaperPress(paper: ExamPaper) {
    const hasCurrentCopy = cachedPapers.some(({ pdfUrl }) => pdfUrl === paper.pdfUrl);
    setDownloadingPaper(hasCurrentCopy ? undefined : paper);
    if (hasCurrentCopy) openPaper(paper);
  }

  if (problem && cachedPapers.length === 0) {
    return (
      <Screen title={t('papers.title')}>
        <EmptyState
          title={t(`papers.${problem}.title`)}
          message={t('papers.savingHint')}
          {...PROBLEM_APPEARANCES[problem]}
        >
          <Button {...recoveryAction} />
        </EmptyState>
      </Screen>
    );
  }

  const noMatchState = (
    <EmptyState
      title={t(problem ? 'papers.noSavedMatch' : 'papers.noMatch.title')}
      message={t('papers.noMatch.message')}
      icon="file-search-outline"
      tone="blue"
    >
      <Button
        label={t('papers.clearFilters')}
        variant="secondary"
        onPress={() => updateFilter(NO_FILTER)}
      />
    </EmptyState>
  );
  return (
    <Screen
      title={t('papers.title')}
      isScrollable={false}
      footer={
        downloadingPaper && (
          <PaperDownload
            key={downloadingPaper.id}
            paper={downloadingPaper}
            onClose={() => setDownloadingPaper(undefined)}
          />
        )
      }
    >
      <PaperFilterBar filter={filter} onChange={updateFilter} />
      <FlatList
        data={papers}
        renderItem={({ item: paper }) => (
          <PaperCard
            paper={paper}
            isCached={cachedPapers.some(({ id }) => id === paper.id)}
            onPress={() => handlePaperPress(paper)}
          />
        )}
        ListHeaderComponent={
          problem && (
            <Notice
              message={t(`papers.${problem}.notice`)}
              action={recoveryAction}
              {...PROBLEM_APPEARANCES[problem]}
            />
          )
        }
        ListEmptyComponent={isLoading ? null : noMatchState}
        ListFooterComponent={isLoading ? <LoadingState message={t('papers.loading')} /> : null}
        onEndReached={loadNextPage}
        contentContainerStyle={[layout.screenContent, styles.listContent]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingTop: 0 },
});
