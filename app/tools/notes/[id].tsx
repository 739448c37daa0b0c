import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import NoteEditor from '@/components/NoteEditorScreen/NoteEditor';
import QueryStatus from '@/components/QueryStatus';
import Screen from '@/components/Screen';
import { useViewFonts } from '@/components/ViewCapture/useViewFonts';
import { useNotes } from '@/hooks/useNotes';
import { createNote } from '@/journal/noteBlocks';

/** Edits the note `id`. An unknown `id` starts a new note, which is stored at its first edit. */
export default function NoteEditorRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { notes, query } = useNotes();
  const areFontsLoaded = useViewFonts();

  if (!notes || !areFontsLoaded) {
    return (
      <Screen title={t('notes.editorTitle')}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return (
    <NoteEditor key={id} initialNote={notes.find((note) => note.id === id) ?? createNote(id)} />
  );
}
