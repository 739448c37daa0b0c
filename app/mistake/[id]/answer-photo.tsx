import AnswerPhotoCapture from '@/components/MistakeDetailScreen/AnswerPhotoCapture';
import QuestionRoute from '@/components/MistakeDetailScreen/QuestionRoute';

export default function AnswerPhotoCaptureRoute() {
  return <QuestionRoute screen={AnswerPhotoCapture} />;
}
