import { useTranslation } from 'react-i18next';

import type { WrongQuestion } from '@/db/schema';

import CleanedPhoto from './CleanedPhoto';
import QuestionText from './QuestionText';
import StoredImage from './StoredImage';

/** The question as it is printed: its text and figure, its cleaned photo, or both. */
export default function CleanCopy({ question }: { question: WrongQuestion }) {
  const { t } = useTranslation();
  const { figurePath, photoPath, pageSettings } = question;
  const hasText = question.cleanCopySource === 'text';
  const needsPhoto = !hasText || question.figureIsMissing;
  return (
    <>
      {hasText && <QuestionText text={question.text} format={question.textFormat} />}
      {hasText && figurePath !== null && (
        <StoredImage path={figurePath} label={t('mistakes.figure')} minAspectRatio={2} />
      )}
      {needsPhoto && photoPath !== null && pageSettings && (
        <CleanedPhoto path={photoPath} pageSettings={pageSettings} />
      )}
    </>
  );
}
