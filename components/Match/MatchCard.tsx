import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuestionMatch } from '@/api/bankApi';
import MathText from '@/components/MathText';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import HapticPressable from '@/components/ui/HapticPressable';
import SelectionMark from '@/components/ui/SelectionMark';
import Tag from '@/components/ui/Tag';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import type { NumberComparison } from '@/study/compareNumbers';

/** The server gives a question that is not in the bank a score below this. */
export const MIN_MATCH_SCORE = 0.6;

interface MatchCardProps {
  match: QuestionMatch;
  comparison?: NumberComparison;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export default function MatchCard({
  match,
  comparison,
  role = 'radio',
  isSelected,
  onPress,
}: MatchCardProps) {
  const { t } = useTranslation();
  const [isAnswerVisible, setIsAnswerVisible] = useState(false);
  const isSameQuestion = match.score >= MIN_MATCH_SCORE && !comparison?.isDifferent;
  const details = [
    comparison?.isDifferent ? t('match.differentNumbers') : t(`common.subjects.${match.subject}`),
    t('common.gradeName', { grade: match.grade }),
    ...(match.imageUrl === null ? [] : [t('match.hasFigure')]),
  ];

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <HapticPressable
        role={role}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.question}
      >
        <View style={[layout.wrappingRow, styles.header]}>
          <SelectionMark isSelected={isSelected} />
          <Tag
            tone={isSameQuestion ? 'green' : 'amber'}
            label={t(isSameQuestion ? 'match.matchScore' : 'match.similarScore', {
              percentage: Math.round(match.score * 100),
            })}
          />
          <AppText variant="secondary">{details.join(' · ')}</AppText>
        </View>
        <MathText
          text={match.stem}
          highlights={comparison?.differingNumbers}
          numberOfLines={isSelected || isSameQuestion ? undefined : 3}
        />
      </HapticPressable>
      {isSelected && (
        <View style={styles.answerSection}>
          {isAnswerVisible && (
            <View style={styles.answer}>
              <MathText text={match.answer} />
              {match.analysis !== '' && <MathText text={match.analysis} />}
            </View>
          )}
          <Button
            label={t(isAnswerVisible ? 'match.hideAnswer' : 'match.showAnswer')}
            variant="text"
            isCompact
            onPress={() => setIsAnswerVisible(!isAnswerVisible)}
            style={styles.answerButton}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  question: { gap: spacing.sm, padding: spacing.md },
  header: { rowGap: spacing.xs },
  answerSection: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm },
  answer: {
    gap: spacing.sm,
    margin: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.mutedSurface,
  },
  answerButton: { alignSelf: 'flex-start' },
});
