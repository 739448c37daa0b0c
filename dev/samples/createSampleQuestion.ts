import type { WrongQuestion } from '@/db/schema';
import { formatLocalDate } from '@/utils/localDate';

/** Creates a typed question that is due on the day of its creation. */
export function createSampleQuestion(fields: Partial<WrongQuestion> = {}): WrongQuestion {
  const createdAt = fields.createdAt ?? Date.now();
  return {
    id: 'question',
    subject: 'math',
    grade: 8,
    cleanCopySource: 'text',
    text: '解方程 2x + 3 = 11。',
    textFormat: 'plain',
    photoPath: null,
    pageSettings: null,
    thumbnailPath: null,
    bankQuestionId: null,
    figurePath: null,
    figureIsMissing: false,
    answerText: null,
    answerFormat: 'plain',
    answerPhotoPath: null,
    analysisText: null,
    tags: [],
    reason: 'concept',
    mastery: 0,
    nextReviewAt: formatLocalDate(createdAt),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
