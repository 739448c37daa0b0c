import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { colors, layout, spacing } from '@/components/ui/theme';

interface DocumentPagerProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

export default function DocumentPager({ index, count, onChange }: DocumentPagerProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.pager]}>
      <IconButton
        icon="chevron-left"
        label={t('preview.previousPage')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="label" isCentered aria-live="polite" style={layout.fill}>
        {t('preview.pagePosition', { pageNumber: index + 1, pageCount: count })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('preview.nextPage')}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
