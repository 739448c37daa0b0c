import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import AppText from '@/components/ui/AppText';
import FormRow from '@/components/ui/FormRow';
import Notice from '@/components/ui/Notice';
import Select from '@/components/ui/Select';
import SwitchRow from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { updateSettings, type Settings } from '@/redux/settingsSlice';
import { showErrorToast } from '@/utils/toast';

function createClockOptions(optionCount: number, step: number) {
  return Array.from({ length: optionCount }, (_, index) => ({
    value: index * step,
    label: String(index * step).padStart(2, '0'),
  }));
}

const HOUR_OPTIONS = createClockOptions(24, 1);
const MINUTE_OPTIONS = createClockOptions(12, 5);

/** The rows of the daily review reminder, for use inside a `Card`. */
export default function ReminderSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders, system } = useServices();
  const reminder = useAppSelector((state) => state.settings.reminder);
  const { value: hasPermission, reloadValue: reloadPermission } = useAsyncValue(
    reminders.hasPermission,
  );
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  // The user can change the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', reloadPermission);
    return () => subscription.remove();
  }, [reloadPermission]);

  function updateReminder(changes: Partial<Settings['reminder']>) {
    dispatch(updateSettings({ reminder: { ...reminder, ...changes } }));
  }

  async function enableReminder() {
    const isGranted = await reminders.requestPermission();
    reloadPermission();
    setWasRequestDenied(!isGranted);
    updateReminder({ isEnabled: isGranted });
  }

  function handleToggle(isEnabled: boolean) {
    if (isEnabled) enableReminder().catch(showErrorToast);
    else updateReminder({ isEnabled });
  }

  return (
    <>
      <SwitchRow
        label={t('review.reminder.label')}
        description={t('review.reminder.description')}
        value={reminder.isEnabled}
        onChange={handleToggle}
      />
      {hasPermission === false && (reminder.isEnabled || wasRequestDenied) && (
        <Notice
          icon="bell-off-outline"
          message={t('review.reminder.denied')}
          action={{ label: t('common.openSettings'), onPress: system.openAppSettings }}
        />
      )}
      {reminder.isEnabled && (
        <FormRow label={t('review.reminder.time')}>
          <Select
            label={t('review.reminder.hour')}
            options={HOUR_OPTIONS}
            value={reminder.hour}
            onChange={(hour) => updateReminder({ hour })}
            columnCount={4}
          />
          <AppText variant="heading">:</AppText>
          <Select
            label={t('review.reminder.minute')}
            options={MINUTE_OPTIONS}
            value={reminder.minute}
            onChange={(minute) => updateReminder({ minute })}
            columnCount={4}
          />
        </FormRow>
      )}
    </>
  );
}
