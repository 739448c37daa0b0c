import { createTestNotebook } from '@/test/createTestNotebook';

import { deleteQuestions, getQuestions, hasBankQuestion, listTags } from './wrongQuestions';

test('returns the existing questions in the order of their ids', async () => {
  const database = await createTestNotebook([{}, {}]);

  expect(await getQuestions(database, ['q1', 'missing', 'q0'])).toMatchObject([
    { id: 'q1' },
    { id: 'q0' },
  ]);
});

test('lists the most used tag first', async () => {
  const database = await createTestNotebook([{ tags: ['a', 'b'] }, { tags: ['b'] }, {}]);

  expect(await listTags(database)).toEqual(['b', 'a']);
});

test('reports whether a bank question is saved', async () => {
  const database = await createTestNotebook([{ bankQuestionId: 'q81' }]);

  expect(await hasBankQuestion(database, 'q81')).toBe(true);
  expect(await hasBankQuestion(database, 'q82')).toBe(false);
});

test("deletes a selection that exceeds SQLite's parameter limit", async () => {
  const database = await createTestNotebook([{}]);

  await deleteQuestions(
    database,
    Array.from({ length: 40_000 }, (_, index) => `q${index}`),
  );

  expect(await getQuestions(database, ['q0'])).toEqual([]);
});
