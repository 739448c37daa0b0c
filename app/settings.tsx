import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import PaperCacheRow from '@/components/PapersScreen/PaperCacheRow';
import Screen from '@/components/Screen';
import DataErasure from '@/components/SettingsScreen/DataErasure';
import GeneralSettings from '@/components/SettingsScreen/GeneralSettings';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import FormRow from '@/components/ui/FormRow';
import ListRow from '@/components/ui/ListRow';
import SectionHeader from '@/components/ui/SectionHeader';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.links.settings.title')}>
      <GeneralSettings />
      <SectionHeader title={t('me.settings.data')} />
      <Card>
        <PaperCacheRow />
        <DataErasure />
      </Card>
      <SectionHeader title={t('me.settings.about')} />
      <Card>
        <FormRow label={t('me.settings.version')}>
          <AppText>{Constants.expoConfig?.version}</AppText>
        </FormRow>
        <ListRow title={t('me.credits.title')} onPress={() => router.navigate('/credits')} />
      </Card>
    </Screen>
  );
}
