import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { WrongQuestion } from '@/db/schema';
import { useAppDispatch } from '@/hooks/redux';
import { useDraft } from '@/hooks/useDraft';
import { editQuestion, getQuestionDraftKeys } from '@/redux/mistakesSlice';

function createDraft(question: WrongQuestion) {
  const { subject, grade, tags, reason, text, cleanCopySource, mastery, nextReviewAt } = question;
  const answerText = question.answerText ?? '';
  const analysisText = question.analysisText ?? '';
  return {
    subject,
    grade,
    tags,
    reason,
    text,
    cleanCopySource,
    mastery,
    nextReviewAt,
    answerText,
    analysisText,
  };
}

/** The editor's fields. Unsaved changes survive Back, a restart and a failed write. */
export function useQuestionDraft(question: WrongQuestion) {
  const dispatch = useAppDispatch();
  const savedDraft = useMemo(() => createDraft(question), [question]);
  const { draft, updateDraft, resetDraft } = useDraft(
    getQuestionDraftKeys(question.id).fields,
    savedDraft,
  );

  async function saveDraft() {
    const changes = {
      ...draft,
      text: draft.text.trim(),
      answerText: draft.answerText.trim() || null,
      analysisText: draft.analysisText.trim() || null,
    };
    await dispatch(editQuestion({ id: question.id, changes })).unwrap();
    resetDraft();
  }

  return {
    draft,
    updateDraft,
    resetDraft,
    saveDraft,
    hasChanges: !shallowEqual(draft, savedDraft),
    isTextMissing: draft.cleanCopySource === 'text' && draft.text.trim() === '',
  };
}
