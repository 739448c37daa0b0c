import { useCallback, useMemo, useState } from 'react';

import {
  countQuestions,
  listQuestionIds,
  listQuestionPage,
  QUESTION_PAGE_SIZE,
} from '@/db/questionList';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useNotebookSource } from '@/hooks/useNotebookQuery';
import { EMPTY_QUESTION_FILTER, type QuestionFilter } from '@/types/mistake';
import { memoizeFunction } from '@/utils/memoizeFunction';
import { toggleItem } from '@/utils/toggleItem';

export type QuestionListState = ReturnType<typeof useQuestionList>;

/** The filter, the loaded pages and the selection of the question list. */
export function useQuestionList() {
  const source = useNotebookSource();
  const [filter, setFilter] = useState(EMPTY_QUESTION_FILTER);
  const [pageCount, setPageCount] = useState(1);
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  // Scrolling reads only the new page; a write or a new filter discards the cache.
  const loadPage = useMemo(
    () =>
      memoizeFunction((pageIndex: number) =>
        listQuestionPage(source.database, filter, source.today, pageIndex),
      ),
    [source, filter],
  );
  const loadQuestions = useCallback(async () => {
    const pages = await Promise.all(
      Array.from({ length: pageCount }, (_, index) => loadPage(index)),
    );
    const questions = pages.flat();
    const isComplete = questions.length < pageCount * QUESTION_PAGE_SIZE;
    const matchCount = isComplete
      ? questions.length
      : await countQuestions(source.database, filter, source.today);
    return { questions, matchCount };
  }, [source, filter, loadPage, pageCount]);
  const query = useAsyncValue(loadQuestions);

  function loadNextPage() {
    if (query.value && !query.isLoading && query.value.questions.length < query.value.matchCount) {
      setPageCount(pageCount + 1);
    }
  }

  function updateFilter(changes: Partial<QuestionFilter>) {
    setFilter({ ...filter, ...changes });
    setPageCount(1);
    // Delete must never apply to a question that the filter hides.
    setSelectedIds((ids) => ids && []);
  }

  const toggleSelection = useCallback((id: string) => {
    setSelectedIds((ids) => toggleItem(ids ?? [], id));
  }, []);

  /** Selects oldest first, so that questions print in the order of their capture. */
  async function selectAllQuestions() {
    setSelectedIds((await listQuestionIds(source.database, filter, source.today)).reverse());
  }

  return {
    query,
    today: source.today,
    filter,
    updateFilter,
    loadNextPage,
    selectedIds,
    setSelectedIds,
    toggleSelection,
    selectAllQuestions,
  };
}
