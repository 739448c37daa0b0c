import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface HapticPressableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a short haptic, and dimmed pressed and disabled states. */
export default function HapticPressable({
  onPress,
  onLongPress,
  style,
  ...pressableProps
}: HapticPressableProps) {
  function handlePress() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  function handleLongPress() {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
