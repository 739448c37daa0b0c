import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';

export default function ToolsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.tools')} isTab>
      {null}
    </Screen>
  );
}
