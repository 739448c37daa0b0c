import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import QueryStatus from '@/components/QueryStatus';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import type { AppDatabase } from '@/db/database';
import type { WrongQuestion } from '@/db/schema';
import { getQuestions } from '@/db/wrongQuestions';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';
import { navigateBack } from '@/utils/navigation';

export interface QuestionProps {
  question: WrongQuestion;
}

/** Loads the question of the route's `id` parameter, and renders `screen` with it. */
export default function QuestionRoute({
  screen: QuestionScreen,
}: {
  screen: ComponentType<QuestionProps>;
}) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotebookQuery(
    useCallback((database: AppDatabase) => getQuestions(database, [id]), [id]),
  );
  const question = query.value?.at(0);

  if (question) return <QuestionScreen key={question.id} question={question} />;
  return (
    <Screen title={t('mistakes.detail.title')}>
      {query.value ? (
        <EmptyState
          icon="notebook-remove-outline"
          title={t('mistakes.detail.missingTitle')}
          message={t('mistakes.detail.missingMessage')}
        >
          <Button label={t('common.notFound.action')} onPress={navigateBack} />
        </EmptyState>
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
