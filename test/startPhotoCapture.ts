import { PNG } from 'pngjs';

import {
  setCaptureStep,
  setCaptureText,
  submitCaptureText,
  updateCaptureDetails,
} from '@/redux/captureSlice';
import { replaceCapturePhoto } from '@/redux/captureThunks';

import type { TestApp } from './createTestApp';

const PHOTO_SIZE = { width: 64, height: 48 };

/** Brings the capture draft to its last step, with a blank photo recognized as `text`. */
export async function startPhotoCapture({ store, services }: TestApp, text: string): Promise<void> {
  const uri = await services.fileStore.writeTemporaryFile(
    new Uint8Array(PNG.sync.write(new PNG(PHOTO_SIZE))),
    'png',
  );
  await store.dispatch(replaceCapturePhoto({ uri, ...PHOTO_SIZE })).unwrap();
  store.dispatch(updateCaptureDetails({ subject: 'math', grade: 8 }));
  store.dispatch(setCaptureText(text));
  store.dispatch(submitCaptureText());
  store.dispatch(setCaptureStep('question'));
}
