import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DueSummaryCard from '@/components/Review/DueSummaryCard';
import Screen from '@/components/Screen';
import GradeSelect from '@/components/Study/GradeSelect';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import SectionHeader from '@/components/ui/SectionHeader';
import { spacing } from '@/components/ui/theme';
import { useWordBookSettings } from '@/hooks/useWordBookSettings';

import PracticeTile from './PracticeTile';
import PrintDrillButton from './PrintDrillButton';
import { THUMBNAIL_STRIPS } from './thumbnailStrips';

export default function StudyScreen() {
  const { t } = useTranslation();
  const { dailyQuota } = useWordBookSettings();
  return (
    <Screen title={t('common.tabs.study')} isTab>
      <DueSummaryCard />
      <SectionHeader title={t('study.practice')}>
        <GradeSelect />
      </SectionHeader>
      <View style={styles.tileRow}>
        <PracticeTile
          title={t('arithmetic.title')}
          subtitle={t('arithmetic.summary')}
          document={THUMBNAIL_STRIPS.arithmetic}
          tone="coral"
          href="/study/arithmetic"
          action={<PrintDrillButton />}
        />
        <PracticeTile
          title={t('chinese.title')}
          subtitle={t('chinese.summary')}
          document={THUMBNAIL_STRIPS.chinese}
          tone="amber"
          href="/study/chinese"
        />
      </View>
      <View style={styles.tileRow}>
        <PracticeTile
          title={t('english.title')}
          subtitle={t('english.summary', { dailyQuota })}
          document={THUMBNAIL_STRIPS.english}
          tone="violet"
          href="/study/english"
        />
        <PracticeTile
          title={t('japanese.title')}
          subtitle={t('japanese.summary')}
          document={THUMBNAIL_STRIPS.japanese}
          tone="green"
          href="/study/japanese"
        />
      </View>
      <Card>
        <ListRow
          title={t('study.papers')}
          subtitle={t('study.papersSummary')}
          icon="file-document-multiple-outline"
          tone="blue"
          onPress={() => router.navigate('/study/papers')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tileRow: { flexDirection: 'row', gap: spacing.md },
});
