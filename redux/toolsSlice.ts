import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** One row of the Tools tab. */
const RECENT_TOOL_COUNT = 4;

interface ToolsState {
  /** The most recently opened first. */
  recentToolIds: string[];
}

const initialState: ToolsState = { recentToolIds: [] };

const toolsSlice = createSlice({
  name: 'tools',
  initialState,
  reducers: {
    recordToolUse(state, { payload: toolId }: PayloadAction<string>) {
      const otherIds = state.recentToolIds.filter((id) => id !== toolId);
      state.recentToolIds = [toolId, ...otherIds].slice(0, RECENT_TOOL_COUNT);
    },
  },
});

export const { recordToolUse } = toolsSlice.actions;
export default toolsSlice.reducer;
