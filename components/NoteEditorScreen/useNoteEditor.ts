import { useEffect, useEffectEvent, useState } from 'react';

import type { Note } from '@/db/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { createHistory, recordEdit, redoEdit, undoEdit } from '@/journal/editHistory';
import { insertBlocks } from '@/journal/noteBlocks';
import { closeNote, saveNote } from '@/redux/notesSlice';
import type { NoteBlock } from '@/types/note';
import { showErrorToast } from '@/utils/toast';

export type NoteEditorState = ReturnType<typeof useNoteEditor>;

/** The note being edited, with its selection and undo history. Every change is saved at once. */
export function useNoteEditor(initialNote: Note) {
  const dispatch = useAppDispatch();
  const [history, setHistory] = useState(() => createHistory(initialNote));
  const [selectedId, selectBlock] = useState(initialNote.blocks.at(-1)?.id ?? null);
  const isUnsaved = useAppSelector((state) => state.notes.unsavedIds.includes(initialNote.id));
  const { past, present: note, future } = history;
  const hasEdits = past.length + future.length > 0;

  useEffect(() => {
    if (hasEdits) void dispatch(saveNote(note));
  }, [dispatch, hasEdits, note]);

  const finishEditing = useEffectEvent(() => {
    if (!hasEdits) return;
    dispatch(closeNote({ note, discardedVersions: [...past, ...future] }))
      .unwrap()
      .catch(showErrorToast);
  });
  useEffect(() => () => finishEditing(), []);

  /** `fieldId` names the text field when the change is typing. */
  function updateNote(getChanges: (current: Note) => Partial<Note>, fieldId?: string) {
    const timestamp = Date.now();
    setHistory((current) => {
      const editedNote = {
        ...current.present,
        ...getChanges(current.present),
        updatedAt: timestamp,
      };
      return recordEdit(current, editedNote, { timestamp, fieldId });
    });
  }

  function replaceBlock(newBlock: NoteBlock, fieldId?: string) {
    updateNote((current) => {
      const blocks = current.blocks.map((block) => (block.id === newBlock.id ? newBlock : block));
      // The title follows the font of the first text.
      return { blocks, font: blocks.find((block) => block.type === 'text')?.font ?? current.font };
    }, fieldId);
  }

  /** Inserts after the selected block, and selects the last of `newBlocks`. */
  function addBlocks(newBlocks: NoteBlock[]) {
    const lastBlock = newBlocks.at(-1);
    if (!lastBlock) return;
    updateNote(({ blocks }) => ({ blocks: insertBlocks(blocks, selectedId, newBlocks) }));
    selectBlock(lastBlock.id);
  }

  function removeSelectedBlock() {
    updateNote(({ blocks }) => ({ blocks: blocks.filter(({ id }) => id !== selectedId) }));
  }

  return {
    note,
    selectedBlock: note.blocks.find((block) => block.id === selectedId),
    selectBlock,
    updateNote,
    replaceBlock,
    addBlocks,
    removeSelectedBlock,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    undoChange: () => setHistory(undoEdit),
    redoChange: () => setHistory(redoEdit),
    isUnsaved,
    retrySave: () => dispatch(saveNote(note)).unwrap(),
  };
}
