import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import IconButton from '@/components/ui/IconButton';
import { layout, spacing } from '@/components/ui/theme';
import { COLLAGE_PHOTO_COUNT_RANGE } from '@/stripBuilders/collageLayouts';
import { clampNumber } from '@/utils/clampNumber';
import { MAX_ZOOM } from '@/utils/framing';

import type { CollageEditor } from './useCollageDraft';

const ZOOM_STEP = 0.5;

interface CollageToolbarProps {
  editor: CollageEditor;
  /** -1 when no photo is selected. */
  selectedIndex: number;
}

function PhotoActions({ editor, selectedIndex }: CollageToolbarProps) {
  const { t } = useTranslation();
  const { framing } = editor.photos[selectedIndex];
  const changeZoom = (delta: number) =>
    editor.setFraming(selectedIndex, {
      ...framing,
      zoom: clampNumber(framing.zoom + delta, 1, MAX_ZOOM),
    });
  return (
    <>
      <IconButton
        isOutlined
        icon="magnify-minus-outline"
        label={t('image.zoomOut')}
        isDisabled={framing.zoom <= 1}
        onPress={() => changeZoom(-ZOOM_STEP)}
      />
      <IconButton
        isOutlined
        icon="magnify-plus-outline"
        label={t('image.zoomIn')}
        isDisabled={framing.zoom >= MAX_ZOOM}
        onPress={() => changeZoom(ZOOM_STEP)}
      />
      <IconButton
        isOutlined
        icon="swap-horizontal"
        label={t('image.swapWithNext')}
        onPress={() => editor.swapWithNext(selectedIndex)}
      />
      <IconButton
        isOutlined
        icon="image-edit-outline"
        label={t('image.replace')}
        onPress={() => editor.replacePhoto(selectedIndex)}
      />
      <IconButton
        isOutlined
        icon="trash-can-outline"
        label={t('image.remove')}
        onPress={() => editor.removePhoto(selectedIndex)}
      />
    </>
  );
}

function CollageActions({ editor }: { editor: CollageEditor }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <>
      <Button
        {...buttonProps}
        label={t('image.addPhotos')}
        icon="image-plus"
        isDisabled={editor.photos.length >= COLLAGE_PHOTO_COUNT_RANGE.max}
        onPress={editor.addPhotos}
      />
      <Button
        {...buttonProps}
        label={t('image.startOver')}
        icon="restart"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('image.startOver')}
        message={t('image.startOverMessage')}
        confirmLabel={t('image.startOver')}
        isVisible={isConfirming}
        onConfirm={editor.removeAllPhotos}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The actions on the selected photo, or on the whole collage when none is selected. */
export default function CollageToolbar(props: CollageToolbarProps) {
  return (
    <View style={[layout.row, styles.toolbar]}>
      {props.selectedIndex === -1 ? (
        <CollageActions editor={props.editor} />
      ) : (
        <PhotoActions {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'center' },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
