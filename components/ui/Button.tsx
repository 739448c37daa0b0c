import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import AppText from './AppText';
import { useHasLargeText } from './fontScale';
import HapticPressable from './HapticPressable';
import Icon, { type IconName } from './Icon';
import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from './theme';
import { useAsyncAction } from './useAsyncAction';

const CONTENT_COLORS = {
  primary: colors.inverseText,
  success: colors.inverseText,
  secondary: colors.bodyText,
  text: colors.successText,
  dangerText: colors.actionText,
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button is busy; a rejection becomes a toast. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  /** Omitted when large text needs its width. */
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const hasLargeText = useHasLargeText();
  const hasSpinner = isBusy || isRunning;
  const contentColor = CONTENT_COLORS[variant];

  return (
    <HapticPressable
      aria-label={accessibilityLabel}
      aria-busy={hasSpinner}
      disabled={isDisabled || hasSpinner}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasLargeText && styles.largeText,
        styles[variant],
        style,
      ]}
    >
      {hasSpinner && <ActivityIndicator color={contentColor} />}
      {!hasSpinner && !hasLargeText && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingHorizontal: spacing.lg },
  largeText: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action, boxShadow: shadows.action },
  success: { backgroundColor: colors.successText },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: spacing.xs },
  dangerText: { paddingHorizontal: spacing.xs },
});
