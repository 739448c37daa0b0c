import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import AppText from './AppText';
import { useHasLargeText } from './fontScale';
import HapticPressable from './HapticPressable';
import Icon, { type IconName } from './Icon';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An outlined segment that tints green when selected. */
export default function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  role = 'checkbox',
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const hasLargeText = useHasLargeText();
  const contentColor = isSelected ? colors.successText : colors.bodyText;
  return (
    <HapticPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, hasLargeText && styles.largeText, isSelected && styles.selected, style]}
    >
      <AppText variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  largeText: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.success, backgroundColor: colors.successSurface },
  label: { flexShrink: 1 },
});
