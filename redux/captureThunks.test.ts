import { getQuestions } from '@/db/wrongQuestions';
import { createTestApp, type TestApp } from '@/test/createTestApp';
import { SAMPLE_MATCH } from '@/test/FakeBankApi';
import { startPhotoCapture } from '@/test/startPhotoCapture';
import { formatLocalDate } from '@/utils/localDate';

import {
  chooseCaptureMatch,
  setCaptureText,
  submitCaptureText,
  updateCaptureDetails,
} from './captureSlice';
import { finishCapture, saveCapture } from './captureThunks';
import { removeQuestions } from './mistakesSlice';

const FIGURE_URL = 'https://api.example.com/figures/1';

let store: TestApp['store'];
let services: TestApp['services'];

async function saveQuestion() {
  const id = await store.dispatch(saveCapture()).unwrap();
  const [question] = await getQuestions(services.database, [id]);
  return question;
}

beforeEach(async () => {
  ({ store, services } = await createTestApp());
  await startPhotoCapture({ store, services }, '$5 and $8');
});

test('a kept photo is saved with literal text, due today', async () => {
  expect(await saveQuestion()).toMatchObject({
    cleanCopySource: 'photo',
    text: '$5 and $8',
    textFormat: 'plain',
    mastery: 0,
    nextReviewAt: formatLocalDate(Date.now()),
  });
});

test('a picked match is copied', async () => {
  store.dispatch(chooseCaptureMatch(SAMPLE_MATCH));

  const question = await saveQuestion();

  expect(question).toMatchObject({
    text: SAMPLE_MATCH.stem,
    textFormat: 'latex',
    answerText: SAMPLE_MATCH.answer,
    bankQuestionId: 'q81',
  });
});

test('the photo is kept beside a picked match', async () => {
  store.dispatch(chooseCaptureMatch(SAMPLE_MATCH));

  const { photoPath } = await saveQuestion();

  expect(services.fileStore.listPaths()).toContain(photoPath);
});

test('the figure of a match is stored on the phone', async () => {
  services.bankApi.filesByUrl.set(FIGURE_URL, new Uint8Array([1]));
  store.dispatch(chooseCaptureMatch({ ...SAMPLE_MATCH, imageUrl: FIGURE_URL }));

  const { figurePath } = await saveQuestion();

  expect(services.fileStore.listPaths()).toContain(figurePath);
});

test('a figure that cannot be downloaded is marked missing', async () => {
  store.dispatch(chooseCaptureMatch({ ...SAMPLE_MATCH, imageUrl: FIGURE_URL }));

  expect(await saveQuestion()).toMatchObject({ figurePath: null, figureIsMissing: true });
});

test('crops of one photo share its file', async () => {
  const first = await saveQuestion();
  const second = await saveQuestion();

  expect(second.photoPath).toBe(first.photoPath);
});

test('finishing deletes only the draft photo', async () => {
  const { photoPath, thumbnailPath } = await saveQuestion();

  await store.dispatch(finishCapture());

  expect(new Set(services.fileStore.listPaths())).toEqual(new Set([photoPath, thumbnailPath]));
});

test('subject, grade and tags carry over, and the reason does not', async () => {
  store.dispatch(
    updateCaptureDetails({ subject: 'physics', grade: 9, tags: ['exam'], reason: 'careless' }),
  );
  await saveQuestion();

  expect(await saveQuestion()).toMatchObject({
    subject: 'physics',
    grade: 9,
    tags: ['exam'],
    reason: 'unknown',
  });
});

test('a subject chosen for this question filters the search', () => {
  expect(store.getState().capture.question.query.subject).toBe('math');
});

test('a subject that carried over does not filter the search', async () => {
  await saveQuestion();

  store.dispatch(setCaptureText('next question'));
  store.dispatch(submitCaptureText());

  expect(store.getState().capture.question.query).toEqual({ q: 'next question' });
});

test('the draft photo outlives the deletion of its saved question', async () => {
  const { id } = await saveQuestion();
  await store.dispatch(removeQuestions([id]));

  const { photoPath } = await saveQuestion();

  expect(services.fileStore.listPaths()).toContain(photoPath);
});

test('a deleted question leaves the list of saved questions', async () => {
  const first = await saveQuestion();
  const second = await saveQuestion();

  await store.dispatch(removeQuestions([first.id]));

  expect(store.getState().capture.savedQuestionIds).toEqual([second.id]);
});

test('a failed write changes neither the draft nor the stored files', async () => {
  const draft = store.getState().capture;
  const paths = services.fileStore.listPaths();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('Disk is full'));

  await expect(store.dispatch(saveCapture()).unwrap()).rejects.toMatchObject({
    message: 'Disk is full',
  });

  expect(store.getState().capture).toBe(draft);
  expect(services.fileStore.listPaths()).toEqual(paths);
});
