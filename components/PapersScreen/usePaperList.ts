import { useCallback, useState } from 'react';

import type { ExamPaper } from '@/api/bankApi';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { selectIsSignedIn } from '@/redux/accountSlice';
import { fetchPapers, selectCachedPapers } from '@/redux/papersSlice';
import { getErrorCode } from '@/utils/errors';

const PAGE_SIZE = 40;
const FILTER_FIELDS = ['grade', 'subject', 'term', 'type'] as const;
const NO_PAPERS: ExamPaper[] = [];

export type PaperFilter = Partial<Pick<ExamPaper, (typeof FILTER_FIELDS)[number]>>;

/** The reason that only cached papers are listed. */
export type LibraryProblem = 'signedOut' | 'offline' | 'unavailable';

function matchesFilter(paper: ExamPaper, filter: PaperFilter): boolean {
  return FILTER_FIELDS.every(
    (field) => filter[field] === undefined || filter[field] === paper[field],
  );
}

function getProblem(isSignedIn: boolean, error: unknown): LibraryProblem | undefined {
  if (!isSignedIn) return 'signedOut';
  if (error === undefined) return undefined;
  return getErrorCode(error) === 'offline' ? 'offline' : 'unavailable';
}

/** Lists the server's papers a page at a time, or the cached ones. `filter` must be memoized. */
export function usePaperList(filter: PaperFilter) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const cachedPapers = useAppSelector(selectCachedPapers);
  const [earlierPages, setEarlierPages] = useState({ filter, papers: NO_PAPERS });
  const earlierPapers = earlierPages.filter === filter ? earlierPages.papers : NO_PAPERS;
  const offset = earlierPapers.length;

  const { value, error, isLoading, reloadValue } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) =>
        isSignedIn
          ? dispatch(fetchPapers({ ...filter, offset, limit: PAGE_SIZE }, { signal })).unwrap()
          : NO_PAPERS,
      [dispatch, filter, isSignedIn, offset],
    ),
  );
  const lastPage = isLoading ? NO_PAPERS : (value ?? NO_PAPERS);
  const problem = getProblem(isSignedIn, error);
  const papers = problem
    ? cachedPapers.filter((paper) => matchesFilter(paper, filter))
    : [...earlierPapers, ...lastPage];

  function loadNextPage() {
    if (lastPage.length === PAGE_SIZE) setEarlierPages({ filter, papers });
  }

  return {
    papers,
    problem,
    isLoading: isLoading && !problem,
    loadNextPage,
    reloadPapers: reloadValue,
  };
}
