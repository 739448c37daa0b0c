import { createTestApp } from '@/test/createTestApp';

import { resetAppState } from './actions';
import { updateSettings } from './settingsSlice';

const REMINDER = { isEnabled: true, hour: 7, minute: 5 };

async function createAppWithReminder() {
  const { store, services } = await createTestApp();
  store.dispatch(updateSettings({ reminder: REMINDER }));
  return { store, reminders: services.reminders };
}

test('enabling the reminder schedules it at the chosen time', async () => {
  const { reminders } = await createAppWithReminder();

  expect(reminders.scheduledReminder).toMatchObject({
    hour: 7,
    minute: 5,
    title: 'Time to review',
  });
});

test('changing the language translates the scheduled reminder', async () => {
  const { store, reminders } = await createAppWithReminder();

  store.dispatch(updateSettings({ language: 'zh-Hans' }));

  expect(reminders.scheduledReminder?.title).toBe('该复习啦');
});

test.each([
  ['disabling it', updateSettings({ reminder: { ...REMINDER, isEnabled: false } })],
  ['erasing local data', resetAppState()],
])('%s cancels the reminder', async (_, action) => {
  const { store, reminders } = await createAppWithReminder();

  store.dispatch(action);

  expect(reminders.scheduledReminder).toBeNull();
});
