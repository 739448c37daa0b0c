import { nanoid } from '@reduxjs/toolkit';

import type { WrongQuestion } from '@/db/schema';
import { encodeCropJpeg } from '@/raster/encodeCropJpeg';
import { copyMatchFields } from '@/services/copyMatchFields';
import { deleteFiles } from '@/services/deleteFiles';
import { recognizePage } from '@/services/recognizePage';
import { storeDraftPhoto } from '@/services/storeDraftPhoto';
import type { AppServices } from '@/services/types';
import type { PageSettings } from '@/types/page';
import type { Photo, StoredPhoto } from '@/types/photo';
import { formatLocalDate } from '@/utils/localDate';

import {
  clearSavedQuestions,
  setCapturePhoto,
  setCaptureText,
  startNextQuestion,
  submitCaptureText,
  type CaptureState,
} from './captureSlice';
import { createAppThunk } from './createAppThunk';
import { addQuestion } from './mistakesSlice';
import { updateSettings } from './settingsSlice';

/** Starts over with `photo`, or with no photo. */
export const replaceCapturePhoto = createAppThunk(
  'capture/replacePhoto',
  async (photo: Photo | null, { dispatch, getState, extra: { fileStore } }) => {
    const storedPhoto = photo && (await storeDraftPhoto(fileStore, photo));
    const previousPhoto = getState().capture.photo;
    dispatch(setCapturePhoto(storedPhoto));
    if (previousPhoto) await deleteFiles(fileStore, [previousPhoto.path]);
  },
);

/** Ends a run of captures. The details that carry over are kept. */
export const finishCapture = createAppThunk('capture/finish', async (_, { dispatch }) => {
  dispatch(clearSavedQuestions());
  await dispatch(replaceCapturePhoto(null));
});

/** Recognizes the crop without its red marks, and submits the text for search. */
export const recognizeCapture = createAppThunk(
  'capture/recognize',
  async (photoUri: string, { dispatch, getState, signal, extra }) => {
    const pageSettings = { ...getState().capture.pageSettings, removeRedInk: true };
    let text = '';
    try {
      text = await recognizePage(extra, photoUri, pageSettings, 'chinese');
    } finally {
      // After a failure the text is empty, so that the user can type it or keep the photo.
      if (!signal.aborted) {
        dispatch(setCaptureText(text));
        dispatch(submitCaptureText());
      }
    }
  },
);

function createTypedQuestion({ question, details }: CaptureState): WrongQuestion {
  const { subject, grade } = details;
  if (subject === null || grade === null)
    throw new Error(`Cannot save with subject ${String(subject)} and grade ${String(grade)}`);
  const createdAt = Date.now();
  return {
    ...details,
    id: nanoid(),
    subject,
    grade,
    cleanCopySource: 'text',
    text: question.text?.trim() ?? '',
    textFormat: 'plain',
    photoPath: null,
    pageSettings: null,
    thumbnailPath: null,
    bankQuestionId: null,
    figurePath: null,
    figureIsMissing: false,
    answerText: null,
    answerFormat: 'plain',
    answerPhotoPath: null,
    analysisText: null,
    mastery: 0,
    nextReviewAt: formatLocalDate(createdAt),
    createdAt,
    updatedAt: createdAt,
  };
}

async function storePhotoFields(
  { fileStore, raster }: AppServices,
  photo: StoredPhoto,
  pageSettings: PageSettings,
) {
  const draftUri = fileStore.getUri(photo.path);
  // Every crop of one draft photo gets the same path, so that its questions share one file.
  // The draft keeps its own copy, because deleting those questions deletes this one.
  const photoPath = `photos/${photo.path.slice(photo.path.lastIndexOf('/') + 1)}`;
  const thumbnailPath = `thumbnails/${nanoid()}.jpg`;
  await fileStore.writeFile(
    thumbnailPath,
    await encodeCropJpeg(raster, draftUri, pageSettings.crop),
  );
  await fileStore.writeFile(photoPath, await fileStore.readBytes(draftUri));
  return {
    cleanCopySource: 'photo',
    photoPath,
    pageSettings,
    thumbnailPath,
  } satisfies Partial<WrongQuestion>;
}

/** Saves the draft as a question and returns its id. After a failure the draft is unchanged. */
export const saveCapture = createAppThunk(
  'capture/save',
  async (_, { dispatch, getState, extra: services }) => {
    const { capture, settings } = getState();
    const { photo, pageSettings, savedCrops } = capture;
    const { selectedMatch } = capture.question;
    const question: WrongQuestion = {
      ...createTypedQuestion(capture),
      ...(photo && (await storePhotoFields(services, photo, pageSettings))),
      ...(selectedMatch && (await copyMatchFields(services, selectedMatch))),
    };

    try {
      await dispatch(addQuestion(question)).unwrap();
    } catch (error) {
      const unsharedPhotoPath = savedCrops.length === 0 ? question.photoPath : null;
      await deleteFiles(
        services.fileStore,
        [question.thumbnailPath, question.figurePath, unsharedPhotoPath].filter(
          (path) => path !== null,
        ),
      );
      throw error;
    }

    dispatch(startNextQuestion(question.id));
    if (settings.grade === null) dispatch(updateSettings({ grade: question.grade }));
    return question.id;
  },
);
