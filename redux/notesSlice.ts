import { createSlice } from '@reduxjs/toolkit';

import { deleteNote, listNotes, upsertNote } from '@/db/notes';
import type { Note } from '@/db/schema';
import { isBlankNote, listImagePaths } from '@/journal/noteBlocks';
import { deleteFiles } from '@/services/deleteFiles';

import { createAppThunk } from './createAppThunk';

interface NotesState {
  /** Most recently edited first. Includes the edits whose write failed. */
  items: Note[];
  unsavedIds: string[];
  isLoaded: boolean;
}

export const loadNotes = createAppThunk('notes/load', (_, { extra }) => listNotes(extra.database));

export const saveNote = createAppThunk('notes/save', (note: Note, { extra }) =>
  upsertNote(extra.database, note),
);

export const removeNote = createAppThunk('notes/remove', async (note: Note, { extra }) => {
  await deleteNote(extra.database, note.id);
  await deleteFiles(extra.fileStore, listImagePaths(note));
});

/** Ends an edit: deletes a blank note, and the images that only `discardedVersions` refer to. */
export const closeNote = createAppThunk(
  'notes/close',
  async (
    { note, discardedVersions }: { note: Note; discardedVersions: Note[] },
    { dispatch, extra },
  ): Promise<void> => {
    // If this write fails, the stored version may still refer to any of the images.
    if (isBlankNote(note)) await dispatch(removeNote(note)).unwrap();
    else await dispatch(saveNote(note)).unwrap();

    const usedPaths = listImagePaths(note);
    const discardedPaths = [...new Set(discardedVersions.flatMap(listImagePaths))];
    await deleteFiles(
      extra.fileStore,
      discardedPaths.filter((path) => !usedPaths.includes(path)),
    );
  },
);

const initialState: NotesState = { items: [], unsavedIds: [], isLoaded: false };

const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(loadNotes.fulfilled, (state, action) => {
        state.items = action.payload;
        state.isLoaded = true;
      })
      .addCase(saveNote.pending, (state, { meta: { arg: note } }) => {
        const otherNotes = state.items.filter(({ id }) => id !== note.id);
        state.items = [note, ...otherNotes].sort(
          (first, second) => second.updatedAt - first.updatedAt,
        );
      })
      .addCase(saveNote.fulfilled, (state, { meta: { arg: note } }) => {
        state.unsavedIds = state.unsavedIds.filter((id) => id !== note.id);
      })
      .addCase(saveNote.rejected, (state, { meta: { arg: note } }) => {
        if (!state.unsavedIds.includes(note.id)) state.unsavedIds.push(note.id);
      })
      .addCase(removeNote.fulfilled, (state, { meta: { arg: note } }) => {
        state.items = state.items.filter(({ id }) => id !== note.id);
      });
  },
});

export default notesSlice.reducer;
