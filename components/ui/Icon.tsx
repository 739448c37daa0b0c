import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export default function Icon({ name, size = 22, color = colors.bodyText }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
