import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import { colors, layout, MIN_TOUCH_SIZE, radii, spacing, typography } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export default function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.field]}>
      <Icon name="magnify" size={18} color={colors.secondaryText} />
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.success}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clear')}
          color={colors.secondaryText}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.headingText,
    fontSize: typography.body.fontSize,
  },
});
