import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/redux';

import { useFinishCapture } from './useFinishCapture';

/** Counts the questions saved in this run of captures, and ends the run. */
export default function SavedQuestionsBar() {
  const { t } = useTranslation();
  const savedQuestionIds = useAppSelector((state) => state.capture.savedQuestionIds);
  const { leaveCapture, leaveAndPrint } = useFinishCapture();

  if (savedQuestionIds.length === 0) return null;
  return (
    <View style={[layout.row, styles.bar]}>
      <Icon name="check-circle" size={20} color={colors.successText} />
      <AppText aria-live="polite" variant="label" style={layout.fill}>
        {t('capture.savedCount', { count: savedQuestionIds.length })}
      </AppText>
      <Button
        label={t('capture.printThese')}
        icon="printer"
        variant="text"
        isCompact
        onPress={() => leaveAndPrint(savedQuestionIds)}
      />
      <Button label={t('common.done')} variant="text" isCompact onPress={leaveCapture} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.successSurface,
  },
});
