import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';

export default function MistakesRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.mistakes')} isTab>
      {null}
    </Screen>
  );
}
