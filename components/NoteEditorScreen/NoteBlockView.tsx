import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import HapticPressable from '@/components/ui/HapticPressable';
import { MIN_TOUCH_SIZE } from '@/components/ui/theme';
import PrintText from '@/components/ViewCapture/PrintText';
import { useServices } from '@/hooks/useServices';
import type { NoteBlock } from '@/types/note';

import NoteTextInput from './NoteTextInput';
import type { NoteEditorState } from './useNoteEditor';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
const MAX_IMAGE_HEIGHT = 640;

interface NoteBlockViewProps {
  block: NoteBlock;
  editor: NoteEditorState;
  pointsPerDot: number;
}

export default function NoteBlockView({ block, editor, pointsPerDot }: NoteBlockViewProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const size = block.size * pointsPerDot;

  if (block.type === 'text') {
    return (
      <NoteTextInput
        aria-label={t('notes.text')}
        placeholder={t('notes.textPlaceholder')}
        value={block.text}
        format={block}
        pointsPerDot={pointsPerDot}
        autoFocus={block === editor.selectedBlock && block.text === ''}
        onFocus={() => editor.selectBlock(block.id)}
        onChangeText={(text) => editor.replaceBlock({ ...block, text }, block.id)}
      />
    );
  }

  function handlePress() {
    Keyboard.dismiss();
    editor.selectBlock(block.id);
  }

  return (
    <HapticPressable
      aria-label={block.type === 'image' ? t('notes.picture') : block.emoji}
      onPress={handlePress}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        alignItems: FLEX_ALIGNMENTS[block.align],
        paddingVertical: 4,
      }}
    >
      {block.type === 'image' ? (
        <Image
          source={fileStore.getUri(block.path)}
          alt=""
          cachePolicy="memory"
          contentFit="contain"
          style={{ width: size, height: Math.min(size / block.aspectRatio, MAX_IMAGE_HEIGHT) }}
        />
      ) : (
        <PrintText node={{ type: 'text', text: block.emoji, size }} />
      )}
    </HapticPressable>
  );
}
