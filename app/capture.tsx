import CropStep from '@/components/CaptureScreen/CropStep';
import PhotoStep from '@/components/CaptureScreen/PhotoStep';
import QuestionStep from '@/components/CaptureScreen/QuestionStep';
import { useAppSelector } from '@/hooks/redux';
import { useStoredPhoto } from '@/hooks/useStoredPhoto';

export default function CaptureRoute() {
  const step = useAppSelector((state) => state.capture.step);
  const savedCount = useAppSelector((state) => state.capture.savedQuestionIds.length);
  const photo = useStoredPhoto(useAppSelector((state) => state.capture.photo));

  if (step === 'question') return <QuestionStep key={savedCount} photo={photo} />;
  return photo ? <CropStep photo={photo} /> : <PhotoStep />;
}
