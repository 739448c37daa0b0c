import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PrinterChip from '@/components/Printer/PrinterChip';
import Backdrop from '@/components/ui/Backdrop';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import { useToastInset } from '@/components/ui/ToastProvider';
import { useBackSwipeLock } from '@/hooks/useBackSwipeLock';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { navigateBack } from '@/utils/navigation';

interface ScreenProps {
  title: string;
  children: ReactNode;
  isTab?: boolean;
  /** False when `children` scroll by themselves or fill the screen; they then get no margins. */
  isScrollable?: boolean;
  /** The main action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  headerAction?: ReactNode;
  /** Replaces leaving the route, for the header's button and for Android's Back. */
  onBack?: () => void;
}

/** The frame of every route: backdrop, header with the printer chip, content and footer. */
export default function Screen({
  title,
  children,
  isTab = false,
  isScrollable = true,
  footer,
  headerAction,
  onBack,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  useToastInset(footer ? footerHeight : 0);
  useHardwareBack(onBack);
  useBackSwipeLock(onBack !== undefined);

  return (
    <View style={layout.fill}>
      <Backdrop />
      {/* The keyboard covers the bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={layout.fill}
      >
        <ScreenHeader title={title} onBack={isTab ? undefined : (onBack ?? navigateBack)}>
          {headerAction}
          <PrinterChip />
        </ScreenHeader>
        <View style={[layout.fill, !footer && { marginBottom: bottomInset }]}>
          {isScrollable ? (
            <ScrollView
              contentContainerStyle={[layout.screenContent, styles.scrollContent]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
