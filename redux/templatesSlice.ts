import { createSlice } from '@reduxjs/toolkit';

import type { SavedTemplate } from '@/db/schema';
import { deleteTemplate, listTemplates, upsertTemplate } from '@/db/templates';

import { createAppThunk } from './createAppThunk';
import { removeDraft } from './draftsSlice';

interface TemplatesState {
  /** Newest first. */
  items: SavedTemplate[];
}

/** `id` is a template kind or the id of a saved template. */
export function getTemplateDraftKey(id: string): string {
  return `template:${id}`;
}

export const loadTemplates = createAppThunk('templates/load', (_, { extra }) =>
  listTemplates(extra.database),
);

/** Adds `template`, or replaces the one that has its id. */
export const saveTemplate = createAppThunk('templates/save', (template: SavedTemplate, { extra }) =>
  upsertTemplate(extra.database, template),
);

export const removeTemplate = createAppThunk(
  'templates/remove',
  async (id: string, { dispatch, extra }) => {
    await deleteTemplate(extra.database, id);
    dispatch(removeDraft(getTemplateDraftKey(id)));
  },
);

const initialState: TemplatesState = { items: [] };

const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(loadTemplates.fulfilled, (state, action) => {
        state.items = action.payload;
      })
      .addCase(saveTemplate.fulfilled, (state, { meta: { arg: template } }) => {
        const index = state.items.findIndex(({ id }) => id === template.id);
        if (index === -1) state.items.unshift(template);
        else state.items[index] = template;
      })
      .addCase(removeTemplate.fulfilled, (state, action) => {
        state.items = state.items.filter(({ id }) => id !== action.meta.arg);
      });
  },
});

export default templatesSlice.reducer;
