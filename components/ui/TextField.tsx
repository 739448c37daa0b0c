import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import AppText from './AppText';
import { colors, radii, spacing, typography } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export default function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.success}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" variant="secondary" color={colors.actionText}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    color: colors.headingText,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
  focused: { borderColor: colors.success },
  invalid: { borderColor: colors.action },
});
