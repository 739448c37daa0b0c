import i18next, { resolveLanguage } from '@/locales/i18n';
import type { ReminderService } from '@/services/types';
import { showErrorToast } from '@/utils/toast';

import type { StartListening } from './listeners';
import type { Settings } from './settingsSlice';

function applyReminder(
  reminders: ReminderService,
  { reminder, language }: Settings,
): Promise<void> {
  if (!reminder.isEnabled) return reminders.cancelReminder();
  const t = i18next.getFixedT(resolveLanguage(language));
  return reminders.scheduleReminder({
    hour: reminder.hour,
    minute: reminder.minute,
    title: t('review.reminder.title'),
    body: t('review.reminder.body'),
  });
}

/** Keeps the scheduled notification equal to the settings, also after a launch and a reset. */
export function registerReminderListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, { settings }, { settings: previousSettings }) =>
      settings.reminder !== previousSettings.reminder ||
      settings.language !== previousSettings.language,
    effect: (_action, listenerApi) =>
      applyReminder(listenerApi.extra.reminders, listenerApi.getState().settings).catch(
        showErrorToast,
      ),
  });
}
