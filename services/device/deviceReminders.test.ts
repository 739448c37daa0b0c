import {
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminders } from './deviceReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

async function scheduleReminder() {
  await deviceReminders.scheduleReminder({ hour: 19, minute: 30, title: 'Review', body: 'Due' });
  return jest.mocked(scheduleNotificationAsync).mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('creates the Android channel before it requests the permission', async () => {
  await deviceReminders.requestPermission();
  const [channelCallIndex] = jest.mocked(setNotificationChannelAsync).mock.invocationCallOrder;
  const [requestCallIndex] = jest.mocked(requestPermissionsAsync).mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(requestCallIndex);
});

test('schedules a daily trigger on the channel that it created', async () => {
  const { trigger } = await scheduleReminder();
  const [channelId] = jest.mocked(setNotificationChannelAsync).mock.calls[0];
  expect(trigger).toEqual({ type: 'daily', channelId, hour: 19, minute: 30 });
});

test('cancels the request that it scheduled', async () => {
  const { identifier } = await scheduleReminder();
  await deviceReminders.cancelReminder();
  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});
