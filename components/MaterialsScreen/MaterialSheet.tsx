import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import LiveStrip from '@/components/Strip/LiveStrip';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import IconButton from '@/components/ui/IconButton';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useDraft } from '@/hooks/useDraft';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { useServices } from '@/hooks/useServices';
import { addMaterial, findMaterial, removeMaterial } from '@/redux/materialsSlice';
import { buildMaterialStrip, type StickerGrid } from '@/stripBuilders/buildMaterialStrip';
import type { MaterialContent } from '@/types/material';
import { showToast } from '@/utils/toast';

import NoteChooser from './NoteChooser';
import StickerOptions from './StickerOptions';

const INITIAL_STICKER_GRID: StickerGrid = { columnCount: 2, rowCount: 1 };

/** Keeps the buttons under a long strip on the screen. */
const MAX_STRIP_HEIGHT_RATIO = 0.45;

interface MaterialSheetProps {
  content: MaterialContent;
  onClose: () => void;
}

/** A material's strip, with the buttons that print, insert, save and delete it. */
export default function MaterialSheet({ content, onClose }: MaterialSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const openPreview = useOpenPreview();
  const savedMaterial = useAppSelector((state) => findMaterial(state.materials.items, content));
  const { draft: stickerGrid, updateDraft: updateStickerGrid } = useDraft(
    'stickerGrid',
    INITIAL_STICKER_GRID,
  );
  const [step, setStep] = useState<'strip' | 'insert' | 'delete'>('strip');
  const document = buildMaterialStrip(content, stickerGrid, fileStore.getUri);
  const title = (content.kind === 'poem' && content.title) || t(`materials.names.${content.kind}`);

  function handlePreview() {
    onClose();
    openPreview({ title, sourceType: 'material', documents: [document] });
  }

  async function handleSave() {
    await dispatch(addMaterial(content)).unwrap();
    showToast('success', t('materials.saved'));
  }

  async function handleDelete() {
    if (savedMaterial) await dispatch(removeMaterial(savedMaterial)).unwrap();
    onClose();
  }

  return (
    <BottomSheet
      title={step === 'strip' ? title : t(`materials.${step}`)}
      isVisible
      onClose={onClose}
    >
      {step === 'strip' && (
        <>
          <ScrollView
            nestedScrollEnabled
            style={[styles.strip, { maxHeight: windowHeight * MAX_STRIP_HEIGHT_RATIO }]}
            contentContainerStyle={styles.stripContent}
          >
            <LiveStrip document={document} />
          </ScrollView>
          {content.kind === 'emoji' && (
            <StickerOptions grid={stickerGrid} onChange={updateStickerGrid} />
          )}
          <View style={layout.row}>
            {savedMaterial ? (
              <IconButton
                icon="trash-can-outline"
                label={t('materials.delete')}
                color={colors.actionText}
                onPress={() => setStep('delete')}
              />
            ) : (
              <IconButton
                icon="bookmark-plus-outline"
                label={t('materials.save')}
                onPress={handleSave}
              />
            )}
            <Button
              label={t('materials.insert')}
              variant="secondary"
              onPress={() => setStep('insert')}
              style={layout.fill}
            />
            <Button
              label={t('common.preview')}
              icon="printer-eye"
              onPress={handlePreview}
              style={layout.fill}
            />
          </View>
        </>
      )}
      {step === 'insert' && <NoteChooser content={content} onInserted={onClose} />}
      {step === 'delete' && (
        <Confirmation
          message={t('materials.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onClose={() => setStep('strip')}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radii.card, backgroundColor: colors.successSurface },
  stripContent: { padding: spacing.md, paddingTop: spacing.sm },
});
