import { useTranslation } from 'react-i18next';

import QueryStatus from '@/components/QueryStatus';
import { SUBJECT_TONES } from '@/components/Mistake/subjectTones';
import type { Tone } from '@/components/ui/theme';
import { getMistakeAnalysis } from '@/db/mistakeAnalysis';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';
import { MAX_MASTERY } from '@/study/reviewSchedule';
import type { MistakeReason } from '@/types/mistake';

import BarChart from './BarChart';
import ChartCard from './ChartCard';
import MasteryChart from './MasteryChart';

const REASON_TONES: Record<MistakeReason, Tone> = {
  careless: 'amber',
  concept: 'blue',
  unknown: 'gray',
};

export default function AnalysisCharts() {
  const { t } = useTranslation();
  const query = useNotebookQuery(getMistakeAnalysis);
  if (!query.value) return <QueryStatus query={query} />;

  const { questionCount, masteredCount, masteryHistory, subjectCounts, reasonCounts, weakestTags } =
    query.value;
  return (
    <>
      <ChartCard
        title={t('review.masteryChart.title')}
        caption={t('review.masteryChart.masteredCount', { masteredCount, questionCount })}
      >
        <MasteryChart history={masteryHistory} />
      </ChartCard>
      <ChartCard title={t('review.bySubject')}>
        <BarChart
          bars={subjectCounts.map(({ category, questionCount: value }) => ({
            label: t(`common.subjects.${category}`),
            value,
            tone: SUBJECT_TONES[category],
          }))}
        />
      </ChartCard>
      <ChartCard title={t('mistakes.reason')}>
        <BarChart
          bars={reasonCounts.map(({ category, questionCount: value }) => ({
            label: t(`mistakes.reasons.${category}`),
            value,
            tone: REASON_TONES[category],
          }))}
        />
      </ChartCard>
      {weakestTags.length > 0 && (
        <ChartCard title={t('review.weakestTags')} caption={t('review.weakestTagsHint')}>
          <BarChart
            bars={weakestTags.map(({ tag, averageMastery }) => ({
              label: tag,
              value: averageMastery,
              tone: 'green',
            }))}
            maxValue={MAX_MASTERY}
            fractionDigitCount={1}
          />
        </ChartCard>
      )}
    </>
  );
}
