import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { downloadPaper } from '@/redux/papersSlice';
import { createTestApp, type TestApp } from '@/test/createTestApp';
import { SAMPLE_PAPER } from '@/test/FakeBankApi';

import { usePaperList, type PaperFilter } from './usePaperList';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/utils/toast');

const LIBRARY = Array.from({ length: 50 }, (_, index) => ({
  ...SAMPLE_PAPER,
  id: `paper-${index}`,
}));

async function createAppWithCachedPaper() {
  const app = await createTestApp({ isSignedIn: true });
  await app.store.dispatch(downloadPaper({ paper: SAMPLE_PAPER }));
  app.services.bankApi.papers = LIBRARY;
  return app;
}

async function renderList({ store }: TestApp, filter: PaperFilter = {}) {
  const StoreProvider = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>{children}</Provider>
  );
  const hook = renderHook(usePaperList, { wrapper: StoreProvider, initialProps: filter });
  await waitFor(() => expect(hook.result.current.isLoading).toBe(false));
  return hook;
}

test.each([
  ['offline', 'offline'],
  ['server_error', 'unavailable'],
  ['timeout', 'unavailable'],
  ['unauthorized', 'signedOut'],
] as const)('lists only cached papers after the error %s', async (failureCode, problem) => {
  const app = await createAppWithCachedPaper();
  app.services.bankApi.failureCode = failureCode;
  const { result } = await renderList(app);
  await waitFor(() => expect(result.current).toMatchObject({ problem, papers: [SAMPLE_PAPER] }));
});

test('applies the filter to cached papers', async () => {
  const app = await createAppWithCachedPaper();
  app.services.bankApi.failureCode = 'offline';
  const { result } = await renderList(app, { grade: SAMPLE_PAPER.grade, term: '2' });
  expect(result.current.papers).toEqual([]);
});

test('appends the next page', async () => {
  const { result } = await renderList(await createAppWithCachedPaper());
  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current.papers).toEqual(LIBRARY));
});

test('returns to the first page when the filter changes', async () => {
  const { result, rerender } = await renderList(await createAppWithCachedPaper());
  act(() => result.current.loadNextPage());
  rerender({ grade: 3 });
  expect(result.current.papers).toEqual([]);
  await waitFor(() => expect(result.current.papers).toEqual(LIBRARY.slice(0, 40)));
});
