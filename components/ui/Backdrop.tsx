import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from './theme';

const RADIAL_GRADIENTS = [
  { name: 'coral', cx: '100%', cy: '10%', r: '45%', color: colors.backdropCoral },
  { name: 'leaf', cx: '5%', cy: '75%', r: '55%', color: colors.backdropLeaf },
];

/** The soft sky-to-leaf background of every screen. */
export default function Backdrop() {
  const idPrefix = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id={idPrefix} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.15" stopColor={colors.backdropSky} />
          <Stop offset="0.65" stopColor={colors.backdropMint} />
        </LinearGradient>
        {RADIAL_GRADIENTS.map(({ name, color, ...geometry }) => (
          <RadialGradient key={name} id={idPrefix + name} {...geometry}>
            <Stop offset="0" stopColor={color} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${idPrefix})`} />
      {RADIAL_GRADIENTS.map(({ name }) => (
        <Rect key={name} width="100%" height="100%" fill={`url(#${idPrefix}${name})`} />
      ))}
    </Svg>
  );
}
