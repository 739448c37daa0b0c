import type { ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import AppText from '@/components/ui/AppText';
import { tones } from '@/components/ui/theme';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  highlights: readonly string[];
}

export default function HighlightedText({ text, highlights, ...textProps }: HighlightedTextProps) {
  const parts = highlights.length > 0 ? text.split(/(\d+(?:\.\d+)?)/) : [text];
  return (
    <AppText {...textProps}>
      {parts.map((part, index) =>
        highlights.includes(part) ? (
          <Text key={index} style={styles.highlight}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  highlight: { color: tones.coral.text, backgroundColor: tones.coral.surface, fontWeight: '700' },
});
