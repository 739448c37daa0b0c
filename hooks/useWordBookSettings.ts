import { DEFAULT_DAILY_QUOTA, getDefaultBookId } from '@/study/english/wordPlan';

import { useDraft } from './useDraft';
import { useStudyGrade } from './useStudyGrade';

const INITIAL_DRAFT: {
  bookId: string | null;
  dailyQuotaByBookId: Partial<Record<string, number>>;
} = {
  bookId: null,
  dailyQuotaByBookId: {},
};

/** The current English word book and its daily quota. The book follows the grade until selected. */
export function useWordBookSettings() {
  const { grade } = useStudyGrade();
  const { draft, updateDraft } = useDraft('wordBook', INITIAL_DRAFT);
  const bookId = draft.bookId ?? getDefaultBookId(grade);
  return {
    bookId,
    dailyQuota: draft.dailyQuotaByBookId[bookId] ?? DEFAULT_DAILY_QUOTA,
    selectBook: (selectedBookId: string) => updateDraft({ bookId: selectedBookId }),
    setDailyQuota: (dailyQuota: number) =>
      updateDraft({
        bookId,
        dailyQuotaByBookId: { ...draft.dailyQuotaByBookId, [bookId]: dailyQuota },
      }),
  };
}
