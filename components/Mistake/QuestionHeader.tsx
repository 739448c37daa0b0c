import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import SelectionMark from '@/components/ui/SelectionMark';
import Tag from '@/components/ui/Tag';
import { colors, layout, radii } from '@/components/ui/theme';
import type { WrongQuestion } from '@/db/schema';
import { MAX_MASTERY } from '@/study/reviewSchedule';

import { SUBJECT_TONES } from './subjectTones';

interface QuestionHeaderProps {
  question: WrongQuestion;
  caption: string;
  /** Undefined hides the selection mark. */
  isSelected?: boolean;
}

/** The first row of a question's card: subject, caption and mastery. */
export default function QuestionHeader({
  question: { subject, mastery },
  caption,
  isSelected,
}: QuestionHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <Tag label={t(`common.subjects.${subject}`)} tone={SUBJECT_TONES[subject]} />
      <AppText variant="secondary" style={layout.fill}>
        {caption}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('mistakes.masteryLevel', { mastery })}
        style={styles.meter}
      >
        {Array.from({ length: MAX_MASTERY }, (_, index) => (
          <View key={index} style={[styles.segment, index < mastery && styles.filledSegment]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { width: 14, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.success },
});
