import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DueLabel from '@/components/Mistake/DueLabel';
import QuestionHeader from '@/components/Mistake/QuestionHeader';
import QuestionText from '@/components/Mistake/QuestionText';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import type { WrongQuestion } from '@/db/schema';
import { useServices } from '@/hooks/useServices';

interface QuestionCardProps {
  question: WrongQuestion;
  today: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
}

function QuestionCard({ question, today, isSelected, onToggle }: QuestionCardProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { id, text, thumbnailPath } = question;
  const isSelecting = isSelected !== undefined;

  return (
    <Card
      testID="question-card"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => (isSelecting ? onToggle(id) : router.navigate(`/mistake/${id}`))}
      onLongPress={() => onToggle(id)}
      style={styles.card}
    >
      <QuestionHeader
        question={question}
        caption={t(`mistakes.reasons.${question.reason}`)}
        isSelected={isSelected}
      />
      {question.cleanCopySource === 'photo' && thumbnailPath !== null ? (
        <Image
          source={fileStore.getUri(thumbnailPath)}
          accessibilityLabel={text || t('mistakes.photoQuestion')}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.thumbnail}
        />
      ) : (
        <QuestionText text={text} format={question.textFormat} numberOfLines={3} />
      )}
      <View style={layout.row}>
        <DueLabel nextReviewAt={question.nextReviewAt} today={today} />
        <AppText variant="secondary" numberOfLines={1} style={styles.tags}>
          {question.tags.join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

export default memo(QuestionCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  thumbnail: { height: 84, borderRadius: radii.field, backgroundColor: colors.mutedSurface },
  tags: { flex: 1, textAlign: 'right' },
});
