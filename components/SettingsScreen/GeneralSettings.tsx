import { useTranslation } from 'react-i18next';

import ReminderSetting from '@/components/Review/ReminderSetting';
import Card from '@/components/ui/Card';
import FormRow from '@/components/ui/FormRow';
import type { Option } from '@/components/ui/SegmentedControl';
import Select from '@/components/ui/Select';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useCurriculumOptions } from '@/hooks/useCurriculumOptions';
import type { LanguageSetting } from '@/locales/i18n';
import { updateSettings } from '@/redux/settingsSlice';

export default function GeneralSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { gradeOptions } = useCurriculumOptions();
  const languageOptions: Option<LanguageSetting>[] = [
    { value: 'system', label: t('me.settings.systemLanguage') },
    { value: 'en', label: 'English' },
    { value: 'zh-Hans', label: '简体中文' },
  ];

  return (
    <Card>
      <FormRow label={t('me.settings.language')}>
        <Select
          label={t('me.settings.language')}
          options={languageOptions}
          value={settings.language}
          onChange={(language) => dispatch(updateSettings({ language }))}
        />
      </FormRow>
      <FormRow label={t('common.grade')} description={t('me.settings.gradeDescription')}>
        <Select
          label={t('common.grade')}
          options={gradeOptions}
          columnCount={3}
          chipLabel={settings.grade === null ? t('me.settings.chooseGrade') : undefined}
          value={settings.grade}
          onChange={(grade) => dispatch(updateSettings({ grade }))}
        />
      </FormRow>
      <ReminderSetting />
    </Card>
  );
}
