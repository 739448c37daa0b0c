import { router } from 'expo-router';

import { setCaptureStep } from '@/redux/captureSlice';
import { replaceCapturePhoto } from '@/redux/captureThunks';
import { pickPhotos } from '@/utils/photoPickers';

import { useAppDispatch, useAppSelector } from './redux';

/** The ways into Capture that bypass the camera. */
export function useStartCapture() {
  const dispatch = useAppDispatch();
  const hasDraftPhoto = useAppSelector((state) => state.capture.photo !== null);

  async function captureFromLibrary(): Promise<void> {
    const photo = (await pickPhotos()).at(0);
    if (!photo) return;
    await dispatch(replaceCapturePhoto(photo)).unwrap();
    router.navigate('/capture');
  }

  async function captureTypedText(): Promise<void> {
    if (hasDraftPhoto) await dispatch(replaceCapturePhoto(null)).unwrap();
    dispatch(setCaptureStep('question'));
    router.navigate('/capture');
  }

  return { captureFromLibrary, captureTypedText };
}
