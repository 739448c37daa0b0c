import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';

export default function StudyRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.study')} isTab>
      {null}
    </Screen>
  );
}
