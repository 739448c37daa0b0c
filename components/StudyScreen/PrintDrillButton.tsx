import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import { colors, radii, shadows } from '@/components/ui/theme';
import { useDrill } from '@/hooks/useDrill';
import { usePrintNow } from '@/hooks/usePrintNow';
import { createRandomSeed } from '@/study/random';
import { showToast } from '@/utils/toast';

/** Prints a new arithmetic sheet from the last settings. */
export default function PrintDrillButton() {
  const { t } = useTranslation();
  const { createSheet } = useDrill();
  const { printNow } = usePrintNow();

  async function handlePress() {
    const { document } = createSheet(createRandomSeed());
    if (document) {
      await printNow({ title: t('arithmetic.title'), sourceType: 'drill', documents: [document] });
    } else {
      showToast('info', t('arithmetic.checkSettings'));
      router.navigate('/study/arithmetic');
    }
  }

  return (
    <View style={styles.circle}>
      <IconButton
        icon="printer"
        label={t('arithmetic.printNewSheet')}
        color={colors.inverseText}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, backgroundColor: colors.action, boxShadow: shadows.action },
});
