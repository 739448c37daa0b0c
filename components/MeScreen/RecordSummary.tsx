import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import { layout } from '@/components/ui/theme';
import { useRecordCounts } from '@/hooks/useRecordCounts';

const COUNT_NAMES = ['questionCount', 'noteCount', 'materialCount'] as const;

export default function RecordSummary() {
  const { t } = useTranslation();
  const counts = useRecordCounts();
  return (
    <Card>
      <View style={layout.row}>
        {COUNT_NAMES.map((countName) => (
          <View key={countName} accessible style={layout.fill}>
            <AppText variant="tabTitle" isCentered>
              {counts?.[countName] ?? '–'}
            </AppText>
            <AppText variant="secondary" isCentered>
              {t(`me.counts.${countName}`)}
            </AppText>
          </View>
        ))}
      </View>
      <Notice icon="cellphone-lock" tone="green" message={t('me.recordsStayLocal')} />
    </Card>
  );
}
