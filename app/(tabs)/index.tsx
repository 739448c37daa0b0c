import { useTranslation } from 'react-i18next';

import QueryStatus from '@/components/QueryStatus';
import EmptyNotebook from '@/components/MistakesScreen/EmptyNotebook';
import Notebook from '@/components/MistakesScreen/Notebook';
import Screen from '@/components/Screen';
import { getReviewSummary } from '@/db/reviewPlan';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';

export default function MistakesRoute() {
  const { t } = useTranslation();
  const summary = useNotebookQuery(getReviewSummary);

  if (summary.value && summary.value.questionCount > 0) return <Notebook />;
  return (
    <Screen title={t('common.tabs.mistakes')} isTab>
      {summary.value ? <EmptyNotebook /> : <QueryStatus query={summary} />}
    </Screen>
  );
}
