import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, layout, radii } from '@/components/ui/theme';

import { CODE_LENGTH } from './credentials';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** Six digit cells under one transparent field, which receives typing, paste and autofill. */
export default function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            index === code.length && styles.activeCell,
            isInvalid && styles.invalidCell,
          ]}
        >
          <AppText variant="tabTitle">{code[index]}</AppText>
        </View>
      ))}
      <TextInput
        aria-label={t('account.code')}
        value={code}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.success, backgroundColor: colors.successSurface },
  invalidCell: { borderColor: colors.action },
  // iOS delivers no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
