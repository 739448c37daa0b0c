import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { QUESTION_PAGE_SIZE } from '@/db/questionList';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import { ServicesContext } from '@/hooks/useServices';
import { addQuestion } from '@/redux/mistakesSlice';
import { createTestApp } from '@/test/createTestApp';

import { useQuestionList } from './useQuestionList';

const QUESTION_COUNT = QUESTION_PAGE_SIZE + 5;

async function renderList() {
  const { store, services } = await createTestApp();
  for (let index = 0; index < QUESTION_COUNT; index++) {
    await store.dispatch(addQuestion(createSampleQuestion({ id: `q${index}` })));
  }
  jest.useFakeTimers();
  const { result } = renderHook(useQuestionList, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <Provider store={store}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Provider>
    ),
  });
  await waitFor(() =>
    expect(result.current.query.value?.questions).toHaveLength(QUESTION_PAGE_SIZE),
  );
  return result;
}

afterEach(() => jest.useRealTimers());

test('appends the next page on request', async () => {
  const list = await renderList();

  act(() => list.current.loadNextPage());

  await waitFor(() => expect(list.current.query.value?.questions).toHaveLength(QUESTION_COUNT));
});

test('Select all includes the questions that are not loaded yet', async () => {
  const list = await renderList();

  await act(() => list.current.selectAllQuestions());

  expect(list.current.selectedIds).toHaveLength(QUESTION_COUNT);
});

test('a new filter clears the selection', async () => {
  const list = await renderList();
  act(() => list.current.toggleSelection('q0'));

  act(() => list.current.updateFilter({ subject: 'english' }));

  await waitFor(() => expect(list.current.query.value?.matchCount).toBe(0));
  expect(list.current.selectedIds).toEqual([]);
});
