import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import FormGroup from '@/components/ui/FormGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { PAGE_STRIP_COUNTS, type PageSettings } from '@/types/page';

const LAYOUTS: PageSettings['layout'][] = ['auto', 'reflow', 'sideways', 'fit', 'strips'];

interface PageLayoutControlProps {
  settings: PageSettings;
  onChange: (changes: Partial<PageSettings>) => void;
}

/** Chooses how a page is arranged on the strip. */
export default function PageLayoutControl({ settings, onChange }: PageLayoutControlProps) {
  const { t } = useTranslation();
  return (
    <FormGroup label={t('pageLayout.label')}>
      <SegmentedControl
        label={t('pageLayout.label')}
        options={LAYOUTS.map((value) => ({ value, label: t(`pageLayout.names.${value}`) }))}
        value={settings.layout}
        onChange={(layout) => onChange({ layout })}
      />
      {settings.layout === 'strips' && (
        <SegmentedControl
          label={t('pageLayout.stripCountLabel')}
          options={PAGE_STRIP_COUNTS.map((value) => ({
            value,
            label: t('pageLayout.stripCount', { stripCount: value }),
          }))}
          value={settings.stripCount}
          onChange={(stripCount) => onChange({ stripCount })}
        />
      )}
      <AppText variant="secondary">{t(`pageLayout.descriptions.${settings.layout}`)}</AppText>
    </FormGroup>
  );
}
