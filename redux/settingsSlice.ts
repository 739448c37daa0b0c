import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguageSetting } from '@/locales/i18n';

export interface Settings {
  language: LanguageSetting;
  /** The user's school grade, 1 to 12; null until they choose one. */
  grade: number | null;
  reminder: { isEnabled: boolean; hour: number; minute: number };
}

const initialState: Settings = {
  language: 'system',
  grade: null,
  reminder: { isEnabled: false, hour: 19, minute: 30 },
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
export default settingsSlice.reducer;
