import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '@/components/ui/Card';
import { colors, radii, spacing } from '@/components/ui/theme';
import { NOTE_TITLE_SIZE } from '@/stripBuilders/buildNoteBlocks';
import { CONTENT_WIDTH_DOTS } from '@/utils/stripGeometry';

import NoteBlockView from './NoteBlockView';
import NoteTextInput from './NoteTextInput';
import type { NoteEditorState } from './useNoteEditor';

const MAX_TITLE_LENGTH = 100;

/** The screen's margin, and the padding and border of the card and of a block, on one side. */
const SIDE_INSET = spacing.lg + spacing.sm + spacing.sm + 2;

/** The editable title and blocks, scaled so that lines wrap about where they do on paper. */
export default function NoteContent({ editor }: { editor: NoteEditorState }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pointsPerDot = Math.min(1, (width - 2 * SIDE_INSET) / CONTENT_WIDTH_DOTS);
  const { note } = editor;

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <NoteTextInput
          aria-label={t('notes.noteTitle')}
          placeholder={t('notes.noteTitle')}
          value={note.title}
          format={{ font: note.font, size: NOTE_TITLE_SIZE, isBold: true, align: 'left' }}
          pointsPerDot={pointsPerDot}
          maxLength={MAX_TITLE_LENGTH}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          onChangeText={(title) => editor.updateNote(() => ({ title }), 'title')}
        />
      </View>
      {note.blocks.map((block) => (
        <View
          key={block.id}
          style={[styles.block, block === editor.selectedBlock && styles.selectedBlock]}
        >
          <NoteBlockView block={block} editor={editor} pointsPerDot={pointsPerDot} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, backgroundColor: colors.surface },
  title: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  block: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  selectedBlock: { borderColor: colors.success },
});
