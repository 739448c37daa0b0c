import { createTestNotebook } from '@/test/createTestNotebook';
import { EMPTY_QUESTION_FILTER, type QuestionFilter } from '@/types/mistake';

import { listQuestionIds, listQuestionPage, QUESTION_PAGE_SIZE } from './questionList';

const TODAY = '2027-01-08';

test.each<[string, Partial<QuestionFilter>, string[]]>([
  ['no filter, newest first', {}, ['q2', 'q1', 'q0']],
  ['a subject', { subject: 'english' }, ['q1']],
  ['a whole tag', { tag: '分式' }, ['q0']],
  ['a mastery of zero', { mastery: 0 }, ['q2', 'q0']],
  ['due questions', { isDueOnly: true }, ['q1', 'q0']],
  ['several filters at once', { subject: 'math', isDueOnly: true }, ['q0']],
  ['search terms in any order and letter case', { searchText: ' FILM the ' }, ['q1']],
  ['a search term in an answer', { searchText: 'begun' }, ['q1']],
  ['a search term in a tag', { searchText: '方程' }, ['q2']],
  ['a literal percent sign', { searchText: '%' }, ['q2']],
  ['a literal underscore', { searchText: '_' }, ['q1']],
  ['a literal exclamation mark', { searchText: '!' }, ['q1']],
  ['nothing for the JSON syntax of tags', { searchText: '"' }, []],
  ['nothing for a very long search', { searchText: 'word '.repeat(20_000) }, []],
])('matches %s', async (_, changes, expectedIds) => {
  const database = await createTestNotebook([
    { text: '化简', tags: ['分式'], nextReviewAt: TODAY },
    { text: 'The film ____!', subject: 'english', answerText: 'had begun', mastery: 2 },
    { text: '增长 20%', tags: ['分式方程'], nextReviewAt: '2027-01-09' },
  ]);

  expect(await listQuestionIds(database, { ...EMPTY_QUESTION_FILTER, ...changes }, TODAY)).toEqual(
    expectedIds,
  );
});

test('pages neither skip nor repeat questions that share a timestamp', async () => {
  const database = await createTestNotebook(
    Array.from({ length: QUESTION_PAGE_SIZE + 2 }, () => ({ createdAt: 0 })),
  );

  const secondPage = await listQuestionPage(database, EMPTY_QUESTION_FILTER, TODAY, 1);

  expect(secondPage.map(({ id }) => id)).toEqual(['q1', 'q0']);
});
