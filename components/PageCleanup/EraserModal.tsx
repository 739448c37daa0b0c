import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { colors, layout } from '@/components/ui/theme';

import EraserCanvas from './EraserCanvas';
import type { PageEditorProps } from './types';

const BRUSH_SIZES = ['small', 'medium', 'large'] as const;
/** In points on the screen, so zooming in makes the brush finer on the photo. */
const BRUSH_WIDTHS = { small: 10, medium: 22, large: 44 };

interface EraserModalProps extends PageEditorProps {
  isVisible: boolean;
  onClose: () => void;
}

export default function EraserModal({
  photo,
  settings,
  onChange,
  isVisible,
  onClose,
}: EraserModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [brushWidth, setBrushWidth] = useState(BRUSH_WIDTHS.medium);
  const { crop, eraserStrokes } = settings;

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView
        style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={[layout.fill, layout.screenContent]}>
          <View>
            <AppText role="heading" variant="title">
              {t('pageCleanup.eraser.title')}
            </AppText>
            <AppText variant="secondary">{t('pageCleanup.eraser.hint')}</AppText>
          </View>
          <EraserCanvas
            photo={photo}
            crop={crop}
            strokes={eraserStrokes}
            brushWidth={brushWidth}
            onStroke={(stroke) =>
              onChange({ ...settings, eraserStrokes: [...eraserStrokes, stroke] })
            }
          />
          <SegmentedControl
            label={t('pageCleanup.eraser.size')}
            options={BRUSH_SIZES.map((size) => ({
              value: BRUSH_WIDTHS[size],
              label: t(`pageCleanup.eraser.sizes.${size}`),
            }))}
            value={brushWidth}
            onChange={setBrushWidth}
          />
          <View style={layout.row}>
            <Button
              label={t('common.undo')}
              icon="undo"
              variant="secondary"
              isDisabled={eraserStrokes.length === 0}
              onPress={() => onChange({ ...settings, eraserStrokes: eraserStrokes.slice(0, -1) })}
              style={layout.fill}
            />
            <Button label={t('common.done')} onPress={onClose} style={layout.fill} />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, backgroundColor: colors.surface },
});
