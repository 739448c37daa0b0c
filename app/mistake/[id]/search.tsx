import QuestionRoute from '@/components/MistakeDetailScreen/QuestionRoute';
import QuestionSearch from '@/components/MistakeDetailScreen/QuestionSearch';

export default function QuestionSearchRoute() {
  return <QuestionRoute screen={QuestionSearch} />;
}
