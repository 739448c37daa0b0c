import QuestionPhotoEditor from '@/components/MistakeDetailScreen/QuestionPhotoEditor';
import QuestionRoute from '@/components/MistakeDetailScreen/QuestionRoute';

export default function QuestionPhotoEditorRoute() {
  return <QuestionRoute screen={QuestionPhotoEditor} />;
}
