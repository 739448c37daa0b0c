import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MathText from '@/components/MathText';
import TextField from '@/components/ui/TextField';
import { colors, radii, spacing } from '@/components/ui/theme';
import type { TextFormat } from '@/types/mistake';

interface FormulaFieldProps {
  label: string;
  value: string;
  format: TextFormat;
  error?: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

/** A multi-line field that shows how the formulas in its text are typeset. */
export default function FormulaField({ format, ...fieldProps }: FormulaFieldProps) {
  const { t } = useTranslation();
  const previewText = useDeferredValue(fieldProps.value);
  const hasFormula = format === 'latex' && previewText.includes('$');
  return (
    <>
      <TextField
        {...fieldProps}
        multiline
        hint={hasFormula ? t('mistakes.editor.formulaHint') : undefined}
        style={styles.input}
      />
      {hasFormula && (
        <View style={styles.preview}>
          <MathText text={previewText} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72 },
  preview: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.mutedSurface },
});
