import { createSlice, isFulfilled } from '@reduxjs/toolkit';

import { deleteReview, insertReview } from '@/db/reviewLogs';
import type { WrongQuestion } from '@/db/schema';
import {
  deleteQuestions,
  insertQuestion,
  updateQuestion,
  type QuestionChanges,
} from '@/db/wrongQuestions';
import { deleteFiles } from '@/services/deleteFiles';
import type { ReviewResult } from '@/types/mistake';

import { createAppThunk } from './createAppThunk';
import { removeDraft } from './draftsSlice';

interface MistakesState {
  /** Identifies the last committed write. Queries of the notebook run again when it changes. */
  revisionId: string | null;
}

export function getQuestionDraftKeys(id: string) {
  return { fields: `mistake:${id}`, photo: `mistakePhoto:${id}` };
}

export const addQuestion = createAppThunk('mistakes/add', (question: WrongQuestion, { extra }) =>
  insertQuestion(extra.database, question),
);

/** Applies `changes`, and deletes each replaced file that no other question uses. */
export const editQuestion = createAppThunk(
  'mistakes/edit',
  async ({ id, changes }: { id: string; changes: QuestionChanges }, { extra }) => {
    const unusedPaths = await updateQuestion(extra.database, id, {
      ...changes,
      updatedAt: Date.now(),
    });
    await deleteFiles(extra.fileStore, unusedPaths);
  },
);

/** Deletes questions, their review logs and drafts, and each file that no other question uses. */
export const removeQuestions = createAppThunk(
  'mistakes/remove',
  async (ids: string[], { dispatch, getState, extra }): Promise<void> => {
    await deleteFiles(extra.fileStore, await deleteQuestions(extra.database, ids));
    const draftKeys = ids.flatMap((id) => Object.values(getQuestionDraftKeys(id)));
    for (const key of draftKeys) if (getState().drafts[key]) dispatch(removeDraft(key));
  },
);

export const reviewQuestion = createAppThunk(
  'mistakes/review',
  ({ id, result }: { id: string; result: ReviewResult }, { extra }) =>
    insertReview(extra.database, id, result, Date.now()),
);

export const undoReview = createAppThunk('mistakes/undoReview', (logId: number, { extra }) =>
  deleteReview(extra.database, logId, Date.now()),
);

const isCommittedWrite = isFulfilled(
  addQuestion,
  editQuestion,
  removeQuestions,
  reviewQuestion,
  undoReview,
);

const mistakesSlice = createSlice({
  name: 'mistakes',
  // A function, so that a reset creates a new state object and the queries run again.
  initialState: (): MistakesState => ({ revisionId: null }),
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(isCommittedWrite, (state, action) => {
      state.revisionId = action.meta.requestId;
    });
  },
});

export default mistakesSlice.reducer;
