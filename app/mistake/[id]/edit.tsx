import QuestionEditor from '@/components/MistakeDetailScreen/QuestionEditor';
import QuestionRoute from '@/components/MistakeDetailScreen/QuestionRoute';

export default function QuestionEditorRoute() {
  return <QuestionRoute screen={QuestionEditor} />;
}
