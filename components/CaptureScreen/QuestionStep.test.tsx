import { fireEvent, screen } from 'expo-router/testing-library';

import { countRecords } from '@/db/allTables';
import { addQuestion } from '@/redux/mistakesSlice';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import { createTestApp, type TestApp } from '@/test/createTestApp';
import { SAMPLE_MATCH } from '@/test/FakeBankApi';
import { advanceTime, renderRoute } from '@/test/renderRoute';
import { startPhotoCapture } from '@/test/startPhotoCapture';

const RECOGNIZED_TEXT = '12. 已知x+1/x=3，求x2+1/x2的值';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ isSignedIn: true });
  await startPhotoCapture(app, RECOGNIZED_TEXT);
});

test('a match is not selected until the user picks it', async () => {
  renderRoute(app, '/capture');

  expect(await screen.findByRole('radio', { name: /96% match/ })).not.toBeChecked();
});

test('a match with different numbers needs a confirmation', async () => {
  app.services.bankApi.matches = [{ ...SAMPLE_MATCH, stem: SAMPLE_MATCH.stem.replace('3', '5') }];
  renderRoute(app, '/capture');

  fireEvent.press(await screen.findByText(/Different numbers/));

  expect(await screen.findByText('The numbers differ')).toBeOnTheScreen();
  expect(app.store.getState().capture.question.selectedMatch).toBeNull();
});

test('picking a match that is already saved shows a warning', async () => {
  await app.store.dispatch(addQuestion(createSampleQuestion({ bankQuestionId: SAMPLE_MATCH.id })));
  renderRoute(app, '/capture');

  fireEvent.press(await screen.findByText('96% match'));

  expect(await screen.findByText(/already in your notebook/)).toBeOnTheScreen();
});

test('an empty result says that there is no match', async () => {
  app.services.bankApi.matches = [];
  renderRoute(app, '/capture');

  expect(await screen.findByText(/No match in the question bank/)).toBeOnTheScreen();
});

test.each([
  ['offline', /You are offline/],
  ['server_error', /The service is unavailable/],
] as const)('a search that failed with code %s can be retried', async (failureCode, message) => {
  app.services.bankApi.failureCode = failureCode;
  renderRoute(app, '/capture');
  await screen.findByText(message);
  app.services.bankApi.failureCode = null;

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('96% match')).toBeOnTheScreen();
});

test('a 401 clears the token, opens sign-in and keeps the draft', async () => {
  app.services.bankApi.failureCode = 'unauthorized';
  renderRoute(app, '/capture');

  expect(await screen.findByText('Sign in with your email')).toBeOnTheScreen();
  expect(await app.services.tokenStore.getToken()).toBeNull();
  expect(app.store.getState().capture.question.text).toBe(RECOGNIZED_TEXT);
});

test('a response after 7 s is shown', async () => {
  app.services.bankApi.delayMs = 7000;
  renderRoute(app, '/capture');

  await advanceTime(7500);

  expect(screen.getByText('96% match')).toBeOnTheScreen();
});

test('after 8 s the question is saved once, and the late response is ignored', async () => {
  app.services.bankApi.delayMs = 9000;
  renderRoute(app, '/capture');

  await advanceTime(8500);
  await screen.findByText('Saved with your photo only');
  await advanceTime(10_000);

  expect(await countRecords(app.services.database)).toMatchObject({ questionCount: 1 });
  expect(screen.queryByText('96% match')).toBeNull();
});

test('Back is ignored during a save', async () => {
  jest.spyOn(app.services.fileStore, 'writeFile').mockReturnValue(new Promise(() => undefined));
  renderRoute(app, '/capture');
  await screen.findByText('96% match');
  fireEvent.press(screen.getByText('Save'));

  fireEvent.press(screen.getByLabelText('Back'));

  expect(app.store.getState().capture.step).toBe('question');
});
