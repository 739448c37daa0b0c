import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PagedItems from '@/components/Material/PagedItems';
import { getNoteExcerpt, getNoteTitle } from '@/components/NotesScreen/describeNote';
import QueryStatus from '@/components/QueryStatus';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Note } from '@/db/schema';
import { useAppDispatch } from '@/hooks/redux';
import { useNotes } from '@/hooks/useNotes';
import { useServices } from '@/hooks/useServices';
import { createNote, isBlankBlock } from '@/journal/noteBlocks';
import { saveNote } from '@/redux/notesSlice';
import { copyMaterialIntoNote } from '@/services/copyIntoNote';
import type { MaterialContent } from '@/types/material';

interface NoteChooserProps {
  content: MaterialContent;
  onInserted: () => void;
}

/** Appends a material to a new or existing note, and opens that note. */
export default function NoteChooser({ content, onInserted }: NoteChooserProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const { notes, query } = useNotes();

  const { runAction: insertIntoNote } = useAsyncAction(async (note: Note) => {
    const blocks = [
      ...note.blocks.filter((block) => !isBlankBlock(block)),
      ...(await copyMaterialIntoNote(fileStore, content)),
    ];
    // The editor reports a failed write, and offers to retry it.
    await dispatch(saveNote({ ...note, blocks, updatedAt: Date.now() }));
    onInserted();
    router.navigate(`/tools/notes/${note.id}`);
  });

  function renderNotes(visibleNotes: Note[]) {
    return visibleNotes.map((note) => (
      <Card key={note.id} onPress={() => insertIntoNote(note)} style={styles.card}>
        <AppText variant="heading" numberOfLines={1}>
          {getNoteTitle(note, t)}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {getNoteExcerpt(note, t)}
        </AppText>
      </Card>
    ));
  }

  if (!notes) return <QueryStatus query={query} />;
  return (
    <>
      <Button
        label={t('notes.newNote')}
        icon="plus"
        onPress={() => insertIntoNote(createNote(nanoid()))}
      />
      <PagedItems items={notes} renderItems={renderNotes} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
