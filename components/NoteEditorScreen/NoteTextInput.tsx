import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { getFontFamily } from '@/hooks/usePrintFonts';
import type { NoteTextBlock } from '@/types/note';

interface NoteTextInputProps extends TextInputProps {
  format: Pick<NoteTextBlock, 'font' | 'size' | 'isBold' | 'align'>;
  pointsPerDot: number;
}

/** A growing text input in a print font, at the scale of the editor's paper. */
export default function NoteTextInput({ format, pointsPerDot, ...inputProps }: NoteTextInputProps) {
  return (
    <TextInput
      {...inputProps}
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.success}
      style={[
        styles.input,
        format.isBold && inputProps.value !== '' && styles.bold,
        {
          fontFamily: getFontFamily(format.font),
          fontSize: format.size * pointsPerDot,
          textAlign: format.align,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.headingText,
    textAlignVertical: 'top',
  },
  // The print fonts have one weight, and Android replaces the font when given a `fontWeight`.
  bold: {
    textShadowColor: colors.headingText,
    textShadowOffset: { width: 0.8, height: 0 },
    textShadowRadius: 0.1,
  },
});
