import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AccountCard from '@/components/MeScreen/AccountCard';
import RecordSummary from '@/components/MeScreen/RecordSummary';
import Screen from '@/components/Screen';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';

const LINKS = [
  { name: 'materials', icon: 'sticker-emoji', tone: 'amber', href: '/materials' },
  { name: 'printHistory', icon: 'history', tone: 'blue', href: '/print-history' },
  { name: 'settings', icon: 'cog-outline', tone: 'violet', href: '/settings' },
] as const;

export default function MeRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.me')} isTab>
      <AccountCard />
      <Card>
        {LINKS.map(({ name, icon, tone, href }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`me.links.${name}.title`)}
            subtitle={t(`me.links.${name}.subtitle`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Card>
      <RecordSummary />
    </Screen>
  );
}
