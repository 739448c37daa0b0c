import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from './Icon';
import { radii, tones, type Tone } from './theme';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export default function IconTile({ icon, tone, size = 44 }: IconTileProps) {
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].surface }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});
