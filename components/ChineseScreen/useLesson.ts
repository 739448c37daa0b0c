import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft } from '@/hooks/useDraft';
import { useStudyGrade } from '@/hooks/useStudyGrade';
import { resolveLessonSelection } from '@/study/chinese/lessons';

const LIST_NAMES = ['writingCharacters', 'readingCharacters', 'words'] as const;
export type LessonListName = (typeof LIST_NAMES)[number];

const INITIAL_DRAFT: {
  editionId: string | null;
  lessonIdByGrade: Partial<Record<number, string>>;
} = {
  editionId: null,
  lessonIdByGrade: {},
};

/** The remembered edition and lesson, and that lesson's non-empty character and word lists. */
export function useLesson() {
  const { t } = useTranslation();
  const { grade } = useStudyGrade();
  const { draft, updateDraft } = useDraft('chineseLesson', INITIAL_DRAFT);
  const selection = useMemo(
    () => resolveLessonSelection(draft.editionId, grade, draft.lessonIdByGrade),
    [draft, grade],
  );
  const { lesson, volume } = selection;

  const lists = LIST_NAMES.filter((name) => lesson[name].length > 0).map((name) => ({
    name,
    title: t(
      `chinese.lists.${name === 'words' && volume.wordSource === 'footnotes' ? 'footnoteWords' : name}`,
    ),
    entries: lesson[name],
  }));

  return {
    ...selection,
    lists,
    selectEdition: (editionId: string) => updateDraft({ editionId }),
    selectLesson: (lessonId: string) =>
      updateDraft({ lessonIdByGrade: { ...draft.lessonIdByGrade, [selection.grade]: lessonId } }),
  };
}
