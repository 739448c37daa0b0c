import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExamPaper } from '@/api/bankApi';
import { SUBJECT_TONES } from '@/components/Mistake/subjectTones';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Tag from '@/components/ui/Tag';
import { colors, layout, spacing } from '@/components/ui/theme';

interface PaperCardProps {
  paper: ExamPaper;
  isCached: boolean;
  onPress: () => void;
}

export default function PaperCard({ paper, isCached, onPress }: PaperCardProps) {
  const { t } = useTranslation();
  const details = [
    t('common.gradeName', { grade: paper.grade }),
    t(`papers.terms.term${paper.term}`),
    t('documents.pageCount', { count: paper.pages }),
  ];
  return (
    <Card testID="paper-card" style={layout.row} onPress={onPress}>
      <View style={styles.summary}>
        <View style={layout.wrappingRow}>
          <Tag label={t(`common.subjects.${paper.subject}`)} tone={SUBJECT_TONES[paper.subject]} />
          <Tag label={t(`papers.types.${paper.type}`)} />
          {isCached && (
            <View style={styles.cacheMark}>
              <Icon name="check-circle" size={16} color={colors.success} />
              <AppText variant="caption" color={colors.successText}>
                {t('papers.saved')}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="heading">{paper.title}</AppText>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
      </View>
      <Icon name="chevron-right" color={colors.controlBorder} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.xs },
  cacheMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
