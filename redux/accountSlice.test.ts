import AsyncStorage from '@react-native-async-storage/async-storage';

import { countRecords } from '@/db/allTables';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import { createTestApp } from '@/test/createTestApp';

import { eraseLocalData, signIn, signOut } from './accountSlice';
import { addQuestion } from './mistakesSlice';
import { searchQuestions } from './searchQuestions';
import { startApp } from './startApp';

async function createAppWithRecords() {
  const { store, services } = await createTestApp({ isSignedIn: true });
  await store.dispatch(addQuestion(createSampleQuestion())).unwrap();
  await services.fileStore.writeFile('photos/page.jpg', new Uint8Array(1));
  return { store, services };
}

test('an invalid code stores no token', async () => {
  const { store, services } = await createTestApp();

  await store.dispatch(signIn({ email: 'lin@example.com', code: '000000' }));

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('signing out offline deletes the token', async () => {
  const { store, services } = await createTestApp({ isSignedIn: true });
  services.bankApi.failureCode = 'offline';

  await store.dispatch(signOut());

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('signing out keeps the records', async () => {
  const { store, services } = await createAppWithRecords();

  await store.dispatch(signOut());

  expect(await countRecords(services.database)).toMatchObject({ questionCount: 1 });
});

test.each(['offline', 'server_error'] as const)(
  'a failure with code %s keeps the token',
  async (failureCode) => {
    const { store, services } = await createTestApp({ isSignedIn: true });
    services.bankApi.failureCode = failureCode;

    await store.dispatch(searchQuestions({ q: 'x' }));

    expect(await services.tokenStore.getToken()).toBe('fake-token');
  },
);

test('a token left by an earlier install is deleted at launch', async () => {
  const { services } = await createTestApp();
  await services.tokenStore.setToken('stale-token');

  await startApp(services);

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('records created after a failed erasure survive the next launch', async () => {
  const { store, services } = await createTestApp();
  jest
    .spyOn(services.fileStore, 'deleteAllFiles')
    .mockRejectedValueOnce(new Error('Injected failure'));
  await store.dispatch(eraseLocalData());
  await store.dispatch(addQuestion(createSampleQuestion()));

  await startApp(services);

  expect(await countRecords(services.database)).toMatchObject({ questionCount: 1 });
});

test('an interrupted erasure is completed at the next launch', async () => {
  const { store, services } = await createAppWithRecords();
  // The first step never returns, as when the process is terminated during it.
  await new Promise<void>((resolve) => {
    jest
      .spyOn(services.tokenStore, 'deleteToken')
      .mockImplementationOnce(() => new Promise(() => resolve()));
    void store.dispatch(eraseLocalData());
  });

  await startApp(services);

  expect(await countRecords(services.database)).toMatchObject({ questionCount: 0 });
  expect(services.fileStore.listPaths()).toEqual([]);
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an erasure truncates the write-ahead log after it deletes the rows', async () => {
  const { store, services } = await createAppWithRecords();
  let questionCountAtTruncation: number | undefined;
  jest.spyOn(services.database, 'truncateLog').mockImplementation(async () => {
    questionCountAtTruncation = (await countRecords(services.database)).questionCount;
  });

  await store.dispatch(eraseLocalData()).unwrap();

  expect(questionCountAtTruncation).toBe(0);
});
