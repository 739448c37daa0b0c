import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';

import type { ReminderService } from '../types';

/** Identifies both the Android channel and the request, which replaces any with the same id. */
const REMINDER_ID = 'daily-review';

async function configureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_ID, {
    name: i18next.t('review.reminder.label'),
    importance: AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: ReminderService = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its permission prompt only after a channel exists.
    await configureChannel();
    return (await requestPermissionsAsync()).granted;
  },

  async scheduleReminder({ hour, minute, title, body }) {
    await configureChannel();
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, channelId: REMINDER_ID, hour, minute },
    });
  },

  cancelReminder: () => cancelScheduledNotificationAsync(REMINDER_ID),

  subscribeToTaps(onTap) {
    function handleResponse() {
      clearLastNotificationResponse();
      onTap();
    }
    if (getLastNotificationResponse()) handleResponse();
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
