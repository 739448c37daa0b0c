import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PrintRequest } from '@/types/strip';

interface PreviewState {
  /** What Print Preview shows; it is too large for a route parameter. */
  request: PrintRequest | null;
}

const initialState: PreviewState = { request: null };

const previewSlice = createSlice({
  name: 'preview',
  initialState,
  reducers: {
    setPreviewRequest: (_state, action: PayloadAction<PrintRequest>) => ({
      request: action.payload,
    }),
  },
});

export const { setPreviewRequest } = previewSlice.actions;
export default previewSlice.reducer;
