import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import HapticPressable from '@/components/ui/HapticPressable';
import IconButton from '@/components/ui/IconButton';
import { colors, spacing } from '@/components/ui/theme';
import type { Note } from '@/db/schema';
import { useAppSelector } from '@/hooks/redux';

import { getNoteExcerpt, getNoteTitle } from './describeNote';

interface NoteCardProps {
  note: Note;
  onDelete: (note: Note) => void;
}

function NoteCard({ note, onDelete }: NoteCardProps) {
  const { t, i18n } = useTranslation();
  const isUnsaved = useAppSelector((state) => state.notes.unsavedIds.includes(note.id));
  const title = getNoteTitle(note, t);
  const excerpt = getNoteExcerpt(note, t);
  const editDate = new Date(note.updatedAt).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  return (
    <Card style={styles.card}>
      <HapticPressable
        onPress={() => router.navigate(`/tools/notes/${note.id}`)}
        style={styles.summary}
      >
        <AppText variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {excerpt !== '' && <AppText numberOfLines={2}>{excerpt}</AppText>}
        <AppText variant="secondary" color={isUnsaved ? colors.actionText : undefined}>
          {isUnsaved ? t('notes.unsaved') : editDate}
        </AppText>
      </HapticPressable>
      <IconButton
        icon="trash-can-outline"
        label={t('notes.deleteNote', { title })}
        color={colors.secondaryText}
        onPress={() => onDelete(note)}
      />
    </Card>
  );
}

export default memo(NoteCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: { flex: 1, gap: spacing.xs, padding: spacing.md, paddingRight: 0 },
});
