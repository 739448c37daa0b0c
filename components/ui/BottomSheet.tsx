import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import { colors, layout, radii, spacing } from './theme';
import ToastHost from './ToastHost';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet with scrolling content. iOS cannot present a system picker from a sheet that is
 * closing, so await the picker first. Do not nest sheets: when both unmount together, iOS dismisses
 * only the inner one, and the outer one blocks all touches. Replace `children` instead.
 */
export default function BottomSheet({ title, isVisible, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={[layout.row, styles.header]}>
            <AppText role="heading" variant="title" style={layout.fill}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              color={colors.secondaryText}
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
