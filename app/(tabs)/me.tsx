import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';

export default function MeRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.me')} isTab>
      {null}
    </Screen>
  );
}
