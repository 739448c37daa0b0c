import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import NoteCard from '@/components/NotesScreen/NoteCard';
import QueryStatus from '@/components/QueryStatus';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import EmptyState from '@/components/ui/EmptyState';
import FloatingAction from '@/components/ui/FloatingAction';
import { layout } from '@/components/ui/theme';
import type { Note } from '@/db/schema';
import { useAppDispatch } from '@/hooks/redux';
import { useNotes } from '@/hooks/useNotes';
import { removeNote } from '@/redux/notesSlice';

function openNewNote() {
  router.navigate(`/tools/notes/${nanoid()}`);
}

export default function NotesRoute() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notes, query } = useNotes();
  const [noteToDelete, setNoteToDelete] = useState<Note | null>(null);

  const emptyState = (
    <EmptyState
      icon="note-edit-outline"
      tone="coral"
      title={t('notes.emptyTitle')}
      message={t('notes.emptyMessage')}
    >
      <Button label={t('notes.newNote')} icon="plus" onPress={openNewNote} />
    </EmptyState>
  );

  return (
    <Screen title={t('notes.title')} isScrollable={false}>
      <FlatList
        data={notes}
        renderItem={({ item }) => <NoteCard note={item} onDelete={setNoteToDelete} />}
        ListEmptyComponent={notes ? emptyState : <QueryStatus query={query} />}
        contentContainerStyle={[layout.screenContent, layout.floatingActionInset]}
      />
      {notes && notes.length > 0 && (
        <FloatingAction label={t('notes.newNote')} icon="plus" onPress={openNewNote} />
      )}
      <ConfirmSheet
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage')}
        confirmLabel={t('common.delete')}
        isVisible={noteToDelete !== null}
        onConfirm={() => noteToDelete && dispatch(removeNote(noteToDelete)).unwrap()}
        onClose={() => setNoteToDelete(null)}
      />
    </Screen>
  );
}
