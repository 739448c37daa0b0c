import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { colors, layout, radii, shadows, spacing } from './theme';

/** Keeps a toast above the tab bar and above a footer with one row of buttons. */
const BOTTOM_OFFSET = 86;

function renderToast(icon: IconName, backgroundColor: string, message: string | undefined) {
  return (
    <View style={[layout.row, styles.toast, { backgroundColor }]}>
      <Icon name={icon} size={18} color={colors.inverseText} />
      <AppText variant="label" color={colors.inverseText} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: ({ text1 }) => renderToast('check-circle', colors.successText, text1),
  error: ({ text1 }) => renderToast('alert-circle', colors.actionText, text1),
  info: ({ text1 }) => renderToast('information', colors.bodyText, text1),
};

/** Displays the toasts of `showToast`. Touches pass through to the controls beneath. */
export default function ToastHost({ footerHeight = 0 }: { footerHeight?: number }) {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  // The library reads `bottomOffset` only when a toast appears, and a footer can grow after that.
  const bottom = Math.max(0, footerHeight + spacing.md - bottomOffset);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom }]}>
      <Toast config={TOAST_RENDERERS} position="bottom" bottomOffset={bottomOffset} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
