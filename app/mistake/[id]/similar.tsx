import QuestionRoute from '@/components/MistakeDetailScreen/QuestionRoute';
import SimilarQuestions from '@/components/MistakeDetailScreen/SimilarQuestions';

export default function SimilarQuestionsRoute() {
  return <QuestionRoute screen={SimilarQuestions} />;
}
