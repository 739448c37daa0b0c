import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { useHasLargeText } from './fontScale';
import HapticPressable from './HapticPressable';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import { colors, layout, MIN_TOUCH_SIZE, spacing, type Tone } from './theme';
import { useAsyncAction } from './useAsyncAction';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Omitted when large text needs its width. */
  icon?: IconName;
  tone?: Tone;
  /** Shown at the right; a row with `onPress` shows a chevron by default. */
  accessory?: ReactNode;
  onPress?: () => unknown;
}

/** An icon, a title and a subtitle, for use inside a `Card` or a `BottomSheet`. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone = 'green',
  accessory,
  onPress,
}: ListRowProps) {
  const { runAction } = useAsyncAction(() => onPress?.());
  const hasLargeText = useHasLargeText();
  const content = (
    <View style={[layout.row, styles.row]}>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" color={colors.controlBorder} />)}
    </View>
  );
  return onPress ? <HapticPressable onPress={runAction}>{content}</HapticPressable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, gap: spacing.md },
});
