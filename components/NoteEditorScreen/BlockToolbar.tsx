import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import { BLOCK_SIZES, moveBlock } from '@/journal/noteBlocks';
import type { NoteBlock } from '@/types/note';

import TextStyleButtons from './TextStyleButtons';
import type { NoteEditorState } from './useNoteEditor';

const NEXT_ALIGNMENTS = { left: 'center', center: 'right', right: 'left' } as const;

interface BlockToolbarProps {
  block: NoteBlock;
  editor: NoteEditorState;
}

/** Formats and moves the selected block. */
export default function BlockToolbar({
  block,
  editor: { note, replaceBlock, updateNote },
}: BlockToolbarProps) {
  const { t } = useTranslation();
  const blockIndex = note.blocks.indexOf(block);
  const sizes = BLOCK_SIZES[block.type];
  const sizeIndex = sizes.indexOf(block.size);
  const nextAlignment = NEXT_ALIGNMENTS[block.align];

  function handleMove(targetIndex: number) {
    updateNote(({ blocks }) => ({ blocks: moveBlock(blocks, blockIndex, targetIndex) }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.toolbar}
    >
      {block.type === 'text' && <TextStyleButtons block={block} onChange={replaceBlock} />}
      <IconButton
        icon={block.type === 'text' ? 'format-font-size-decrease' : 'magnify-minus-outline'}
        label={t('notes.smaller')}
        isDisabled={sizeIndex <= 0}
        onPress={() => replaceBlock({ ...block, size: sizes[sizeIndex - 1] })}
      />
      <IconButton
        icon={block.type === 'text' ? 'format-font-size-increase' : 'magnify-plus-outline'}
        label={t('notes.larger')}
        isDisabled={sizeIndex === sizes.length - 1}
        onPress={() => replaceBlock({ ...block, size: sizes[sizeIndex + 1] })}
      />
      <IconButton
        icon={`format-align-${block.align}`}
        label={t(`notes.align.${nextAlignment}`)}
        onPress={() => replaceBlock({ ...block, align: nextAlignment })}
      />
      <IconButton
        icon="arrow-up"
        label={t('notes.moveUp')}
        isDisabled={blockIndex === 0}
        onPress={() => handleMove(blockIndex - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('notes.moveDown')}
        isDisabled={blockIndex === note.blocks.length - 1}
        onPress={() => handleMove(blockIndex + 1)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 1, justifyContent: 'space-between' },
});
