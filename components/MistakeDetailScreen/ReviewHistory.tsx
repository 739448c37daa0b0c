import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import QueryStatus from '@/components/QueryStatus';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import { colors, layout } from '@/components/ui/theme';
import type { AppDatabase } from '@/db/database';
import { listReviews } from '@/db/reviewLogs';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';

import type { QuestionProps } from './QuestionRoute';

const EVENT_ICONS = {
  remembered: { name: 'check-circle', color: colors.success },
  forgot: { name: 'close-circle', color: colors.action },
  added: { name: 'plus-circle', color: colors.controlBorder },
} as const;

function HistoryRow({ event, timestamp }: { event: keyof typeof EVENT_ICONS; timestamp: number }) {
  const { t, i18n } = useTranslation();
  return (
    <View accessible style={layout.row}>
      <Icon {...EVENT_ICONS[event]} size={20} />
      <AppText style={layout.fill}>
        {t(event === 'added' ? 'mistakes.detail.added' : `review.results.${event}`)}
      </AppText>
      <AppText variant="secondary">
        {new Date(timestamp).toLocaleDateString(i18n.language, {
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        })}
      </AppText>
    </View>
  );
}

export default function ReviewHistory({ question: { id, createdAt } }: QuestionProps) {
  const query = useNotebookQuery(
    useCallback((database: AppDatabase) => listReviews(database, id), [id]),
  );
  if (!query.value) return <QueryStatus query={query} />;
  return (
    <Card>
      {query.value.map((log) => (
        <HistoryRow key={log.id} event={log.result} timestamp={log.reviewedAt} />
      ))}
      <HistoryRow event="added" timestamp={createdAt} />
    </Card>
  );
}
