import { Text, type TextProps } from 'react-native';

import { typography } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = typography[variant].color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
