import QuestionDetail from '@/components/MistakeDetailScreen/QuestionDetail';
import QuestionRoute from '@/components/MistakeDetailScreen/QuestionRoute';

export default function QuestionDetailRoute() {
  return <QuestionRoute screen={QuestionDetail} />;
}
