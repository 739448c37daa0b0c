import { StyleSheet, View, type ViewProps } from 'react-native';

import HapticPressable from './HapticPressable';
import { colors, radii, shadows, spacing } from './theme';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A translucent card; with `onPress` the whole card is one control. */
export default function Card({
  isSelected = false,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps) {
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return (
    <HapticPressable {...viewProps} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.success, boxShadow: `0 0 0 1px ${colors.success}` },
});
