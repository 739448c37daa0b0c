import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import MaterialBrowser from '@/components/Material/MaterialBrowser';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import { layout, spacing } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { createTextBlock } from '@/journal/noteBlocks';
import { copyMaterialIntoNote, copyPhotoIntoNote } from '@/services/copyIntoNote';
import type { MaterialContent, MaterialKind } from '@/types/material';
import { pickPhotos } from '@/utils/photoPickers';

import type { NoteEditorState } from './useNoteEditor';

const MAX_PICKED_PHOTO_COUNT = 6;

export default function InsertButtons({ editor }: { editor: NoteEditorState }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [kind, setKind] = useState<MaterialKind>('emoji');
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  const { runAction: insertMaterial } = useAsyncAction(async (content: MaterialContent) => {
    editor.addBlocks(await copyMaterialIntoNote(fileStore, content));
    setIsLibraryOpen(false);
  });

  async function handleAddPhotos() {
    const photos = await pickPhotos(MAX_PICKED_PHOTO_COUNT);
    const blocks = await Promise.all(photos.map((photo) => copyPhotoIntoNote(fileStore, photo)));
    editor.addBlocks(blocks.flat());
  }

  function handleOpenLibrary() {
    Keyboard.dismiss();
    setIsLibraryOpen(true);
  }

  return (
    <>
      <View style={layout.wrappingRow}>
        <Button
          {...buttonProps}
          label={t('notes.text')}
          accessibilityLabel={t('notes.addText')}
          icon="text-box-plus-outline"
          onPress={() => editor.addBlocks([createTextBlock(editor.note.font)])}
        />
        <Button
          {...buttonProps}
          label={t('notes.picture')}
          accessibilityLabel={t('notes.addPicture')}
          icon="image-plus"
          onPress={handleAddPhotos}
        />
        <Button
          {...buttonProps}
          label={t('notes.library')}
          icon="sticker-plus-outline"
          onPress={handleOpenLibrary}
        />
      </View>
      <BottomSheet
        title={t('materials.title')}
        isVisible={isLibraryOpen}
        onClose={() => setIsLibraryOpen(false)}
      >
        <MaterialBrowser kind={kind} onChangeKind={setKind} onSelect={insertMaterial} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
