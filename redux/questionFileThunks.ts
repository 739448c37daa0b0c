import { nanoid } from '@reduxjs/toolkit';

import type { QuestionMatch } from '@/api/bankApi';
import type { QuestionChanges } from '@/db/wrongQuestions';
import { encodeCropJpeg } from '@/raster/encodeCropJpeg';
import { copyMatchFields } from '@/services/copyMatchFields';
import { deleteFiles } from '@/services/deleteFiles';
import type { AppServices } from '@/services/types';
import type { PageSettings } from '@/types/page';
import type { CropRect } from '@/types/photo';

import { createAppThunk, type AppDispatch } from './createAppThunk';
import { removeDraft } from './draftsSlice';
import { editQuestion, getQuestionDraftKeys } from './mistakesSlice';

async function storeCrop(
  { fileStore, raster }: AppServices,
  uri: string,
  crop: CropRect,
  directory: string,
): Promise<string> {
  const path = `${directory}/${nanoid()}.jpg`;
  await fileStore.writeFile(path, await encodeCropJpeg(raster, uri, crop));
  return path;
}

/** Saves `changes`, which refer to the file at `newPath`, and deletes that file if the write fails. */
async function saveChanges(
  { dispatch, extra }: { dispatch: AppDispatch; extra: AppServices },
  id: string,
  changes: QuestionChanges,
  newPath: string | null,
): Promise<void> {
  try {
    await dispatch(editQuestion({ id, changes })).unwrap();
  } catch (error) {
    if (newPath !== null) await deleteFiles(extra.fileStore, [newPath]);
    throw error;
  }
}

export const saveAnswerPhoto = createAppThunk(
  'mistakes/saveAnswerPhoto',
  async ({ id, uri, crop }: { id: string; uri: string; crop: CropRect }, thunkApi) => {
    const answerPhotoPath = await storeCrop(thunkApi.extra, uri, crop, 'answers');
    await saveChanges(thunkApi, id, { answerPhotoPath }, answerPhotoPath);
  },
);

/** Saves the settings of the question's photo at `uri`, with a thumbnail of the new crop. */
export const savePageSettings = createAppThunk(
  'mistakes/savePageSettings',
  async (
    { id, uri, pageSettings }: { id: string; uri: string; pageSettings: PageSettings },
    thunkApi,
  ) => {
    const thumbnailPath = await storeCrop(thunkApi.extra, uri, pageSettings.crop, 'thumbnails');
    await saveChanges(thunkApi, id, { pageSettings, thumbnailPath }, thumbnailPath);
  },
);

/** Replaces the question's text, answer and figure with those of `match`. Its photos are kept. */
export const applyMatch = createAppThunk(
  'mistakes/applyMatch',
  async ({ id, match }: { id: string; match: QuestionMatch }, thunkApi) => {
    const changes = await copyMatchFields(thunkApi.extra, match);
    await saveChanges(thunkApi, id, changes, changes.figurePath);
    // An unsaved edit of the former text would replace the match in the editor.
    thunkApi.dispatch(removeDraft(getQuestionDraftKeys(id).fields));
  },
);
