import { StyleSheet } from 'react-native';

import HapticPressable from './HapticPressable';
import Icon, { type IconName } from './Icon';
import { colors, MIN_TOUCH_SIZE, radii } from './theme';
import { useAsyncAction } from './useAsyncAction';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => unknown;
  color?: string;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined = false,
  isDisabled = false,
}: IconButtonProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <HapticPressable
      aria-label={label}
      disabled={isDisabled || isRunning}
      onPress={runAction}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} size={isOutlined ? 20 : 24} color={color} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
