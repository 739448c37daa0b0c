import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The fields that the user changed in each editor, by draft key. */
type DraftsState = Partial<Record<string, object>>;

const initialState: DraftsState = {};

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    patchDraft(state, { payload }: PayloadAction<{ key: string; changes: object }>) {
      state[payload.key] = { ...state[payload.key], ...payload.changes };
    },
    removeDraft(state, { payload: key }: PayloadAction<string>) {
      state[key] = undefined;
    },
  },
});

export const { patchDraft, removeDraft } = draftsSlice.actions;
export default draftsSlice.reducer;
