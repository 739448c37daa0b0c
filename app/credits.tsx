import { useTranslation } from 'react-i18next';

import { CREDIT_GROUPS } from '@/components/CreditsScreen/creditGroups';
import Screen from '@/components/Screen';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';

export default function CreditsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.credits.title')}>
      <Notice message={t('me.credits.modelWritten')} />
      {CREDIT_GROUPS.map(({ name, credits }) => (
        <Card key={name}>
          <AppText role="heading" variant="title">
            {t(`me.credits.groups.${name}.title`)}
          </AppText>
          <AppText variant="secondary">{t(`me.credits.groups.${name}.note`)}</AppText>
          {credits.map(([title, licence]) => (
            <ListRow key={title} title={title} subtitle={licence} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
