import { listReviews } from '@/db/reviewLogs';
import { wrongQuestions } from '@/db/schema';
import { getQuestions } from '@/db/wrongQuestions';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import { createPng } from '@/test/createPngUri';
import { createTestApp } from '@/test/createTestApp';
import { SAMPLE_MATCH } from '@/test/FakeBankApi';
import { rejectWrites } from '@/test/rejectWrites';
import { DEFAULT_PAGE_SETTINGS } from '@/types/page';

import { patchDraft } from './draftsSlice';
import {
  addQuestion,
  removeQuestions,
  reviewQuestion,
  getQuestionDraftKeys,
} from './mistakesSlice';
import { applyMatch, savePageSettings } from './questionFileThunks';

const STORED_PATHS = ['page.jpg', 'crop.jpg', 'figure.png', 'answer.jpg'];
const MATCH_WITH_FIGURE = { ...SAMPLE_MATCH, imageUrl: 'https://example.com/figure.png' };

/** Creates the questions `first` and `second`, which share one photo. */
async function createAppWithQuestions() {
  const { store, services } = await createTestApp();
  const [photoPath, thumbnailPath, figurePath, answerPhotoPath] = STORED_PATHS;
  for (const path of STORED_PATHS) await services.fileStore.writeFile(path, new Uint8Array(1));
  services.bankApi.filesByUrl.set(MATCH_WITH_FIGURE.imageUrl, new Uint8Array(1));
  await store.dispatch(
    addQuestion(
      createSampleQuestion({ id: 'first', photoPath, thumbnailPath, figurePath, answerPhotoPath }),
    ),
  );
  await store.dispatch(addQuestion(createSampleQuestion({ id: 'second', photoPath })));
  return { store, ...services };
}

test('deleting a question deletes only its own review logs', async () => {
  const { store, database } = await createAppWithQuestions();
  for (const id of ['first', 'second'])
    await store.dispatch(reviewQuestion({ id, result: 'forgot' }));

  await store.dispatch(removeQuestions(['first']));

  expect(await listReviews(database, 'first')).toHaveLength(0);
  expect(await listReviews(database, 'second')).toHaveLength(1);
});

test('deleting a question keeps only the photo that another question uses', async () => {
  const { store, fileStore } = await createAppWithQuestions();

  await store.dispatch(removeQuestions(['first']));

  expect(fileStore.listPaths()).toEqual(['page.jpg']);
});

test('deleting every question of a photo deletes the photo', async () => {
  const { store, fileStore } = await createAppWithQuestions();

  await store.dispatch(removeQuestions(['first', 'second']));

  expect(fileStore.listPaths()).toEqual([]);
});

test('a failed deletion keeps every file', async () => {
  const { store, database, fileStore } = await createAppWithQuestions();
  await rejectWrites(database, 'delete', wrongQuestions);

  await store.dispatch(removeQuestions(['first']));

  expect(fileStore.listPaths()).toEqual(STORED_PATHS);
});

test('applying a match replaces the text and figure, and keeps the photos', async () => {
  const { store, database, fileStore } = await createAppWithQuestions();

  await store.dispatch(applyMatch({ id: 'first', match: MATCH_WITH_FIGURE }));

  const [question] = await getQuestions(database, ['first']);
  expect(question.text).toBe(SAMPLE_MATCH.stem);
  expect(fileStore.listPaths()).toEqual([
    'page.jpg',
    'crop.jpg',
    'answer.jpg',
    question.figurePath,
  ]);
});

test('a match discards the editor draft of the former text', async () => {
  const { store } = await createAppWithQuestions();
  const key = getQuestionDraftKeys('first').fields;
  store.dispatch(patchDraft({ key, changes: { text: 'former text' } }));

  await store.dispatch(applyMatch({ id: 'first', match: SAMPLE_MATCH }));

  expect(store.getState().drafts[key]).toBeUndefined();
});

test('a match that cannot be saved leaves the files unchanged', async () => {
  const { store, database, fileStore } = await createAppWithQuestions();
  await rejectWrites(database, 'update', wrongQuestions);

  await store.dispatch(applyMatch({ id: 'first', match: MATCH_WITH_FIGURE }));

  expect(fileStore.listPaths()).toEqual(STORED_PATHS);
});

test('a new crop replaces the thumbnail and keeps the photo', async () => {
  const { store, database, fileStore } = await createAppWithQuestions();
  await fileStore.writeFile(
    'page.jpg',
    createPng(40, 40, () => 255),
  );
  const pageSettings = { ...DEFAULT_PAGE_SETTINGS, crop: { x: 0, y: 0.5, width: 1, height: 0.5 } };

  await store
    .dispatch(savePageSettings({ id: 'first', uri: fileStore.getUri('page.jpg'), pageSettings }))
    .unwrap();

  const [question] = await getQuestions(database, ['first']);
  expect(question.pageSettings).toEqual(pageSettings);
  expect(fileStore.listPaths()).toEqual([
    'page.jpg',
    'figure.png',
    'answer.jpg',
    question.thumbnailPath,
  ]);
});
