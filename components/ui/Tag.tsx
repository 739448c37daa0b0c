import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { radii, spacing, tones, type Tone } from './theme';

export default function Tag({ label, tone = 'gray' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].surface }]}>
      <AppText variant="caption" color={tones[tone].text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
});
