import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import { addQuestion } from '@/redux/mistakesSlice';
import { createTestApp } from '@/test/createTestApp';
import { renderRoute } from '@/test/renderRoute';

const SWITCH_QUERY = { name: 'Daily review reminder' };

async function turnOnReminder({ isPermitted }: { isPermitted: boolean }) {
  const testApp = await createTestApp();
  testApp.services.reminders.isPermitted = isPermitted;
  renderRoute(testApp, '/settings');
  fireEvent.press(await screen.findByRole('switch', SWITCH_QUERY));
  return testApp.services.reminders;
}

afterEach(() => jest.useRealTimers());

test('turning the reminder on schedules it', async () => {
  const reminders = await turnOnReminder({ isPermitted: true });

  await screen.findByText('Time');

  expect(reminders.scheduledReminder).toMatchObject({ hour: 19, minute: 30 });
});

test('a denied permission leaves the reminder off and offers the system settings', async () => {
  await turnOnReminder({ isPermitted: false });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', SWITCH_QUERY)).not.toBeChecked();
});

test('tapping the reminder returns to the tabs and opens the review plan', async () => {
  const testApp = await createTestApp();
  await testApp.store.dispatch(addQuestion(createSampleQuestion()));
  renderRoute(testApp, '/');
  await screen.findByTestId('question-card');
  act(() => router.navigate('/settings'));
  await screen.findByRole('switch', SWITCH_QUERY);

  act(() => testApp.services.reminders.tapReminder());

  expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});
