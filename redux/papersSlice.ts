import { createAction, createSlice, nanoid } from '@reduxjs/toolkit';

import type { ExamPaper, PaperQuery, TransferOptions } from '@/api/bankApi';
import { assertCompletePdf } from '@/pdf/assertCompletePdf';
import { deleteFiles } from '@/services/deleteFiles';

import { createAppThunk } from './createAppThunk';

export interface CachedPaper extends ExamPaper {
  path: string;
  byteCount: number;
}

interface PapersState {
  /** The most recently downloaded paper is first. */
  cachedPapers: CachedPaper[];
}

const addCachedPaper = createAction<CachedPaper>('papers/addCachedPaper');

export const fetchPapers = createAppThunk<ExamPaper[], PaperQuery>(
  'papers/fetch',
  (query, { extra, signal }) => extra.bankApi.listPapers(query, signal),
);

/** Caches a paper, replacing an earlier copy. It is listed only once its whole file is stored. */
export const downloadPaper = createAppThunk<
  CachedPaper,
  { paper: ExamPaper } & Pick<TransferOptions, 'onProgress'>
>(
  'papers/download',
  async ({ paper, onProgress }, { dispatch, extra: { bankApi, fileStore }, getState, signal }) => {
    const bytes = await bankApi.downloadPaper(paper.pdfUrl, { signal, onProgress });
    assertCompletePdf(bytes);
    const path = `papers/${nanoid()}.pdf`;
    await fileStore.writeFile(path, bytes);
    const earlierCopy = selectCachedPaper(getState(), paper.id);
    const cachedPaper = { ...paper, path, byteCount: bytes.length };
    // An aborted thunk runs to its end, but dispatches no `fulfilled` action.
    dispatch(addCachedPaper(cachedPaper));
    if (earlierCopy) await deleteFiles(fileStore, [earlierCopy.path]);
    return cachedPaper;
  },
);

export const clearPaperCache = createAppThunk(
  'papers/clearCache',
  (_, { extra, getState }): Promise<void> => {
    const paths = selectCachedPapers(getState()).map(({ path }) => path);
    return deleteFiles(extra.fileStore, paths);
  },
);

const initialState: PapersState = { cachedPapers: [] };

const papersSlice = createSlice({
  name: 'papers',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(addCachedPaper, (state, { payload: paper }) => {
        state.cachedPapers = [paper, ...state.cachedPapers.filter(({ id }) => id !== paper.id)];
      })
      .addCase(clearPaperCache.fulfilled, () => initialState);
  },
  selectors: {
    selectCachedPapers: (state) => state.cachedPapers,
    selectCachedPaper: (state, paperId: string) =>
      state.cachedPapers.find(({ id }) => id === paperId),
  },
});

export const { selectCachedPaper, selectCachedPapers } = papersSlice.selectors;
export default papersSlice.reducer;
