import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/components/ui/theme';
import type { WrongQuestion } from '@/db/schema';

import QuestionText from './QuestionText';
import StoredImage from './StoredImage';

export default function QuestionAnswer({ question }: { question: WrongQuestion }) {
  const { t } = useTranslation();
  const { answerText, answerFormat, answerPhotoPath, analysisText } = question;
  return (
    <View style={styles.answer}>
      <AppText variant="secondary">{t('mistakes.answer')}</AppText>
      {answerText === null && answerPhotoPath === null && (
        <AppText color={colors.secondaryText}>{t('mistakes.detail.noAnswer')}</AppText>
      )}
      {answerText !== null && <QuestionText text={answerText} format={answerFormat} />}
      {answerPhotoPath !== null && (
        <StoredImage path={answerPhotoPath} label={t('mistakes.detail.answerPhoto')} />
      )}
      {analysisText !== null && (
        <>
          <AppText variant="secondary" style={styles.analysisLabel}>
            {t('mistakes.analysis')}
          </AppText>
          <QuestionText text={analysisText} format="latex" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.mutedSurface,
  },
  analysisLabel: { marginTop: spacing.xs },
});
