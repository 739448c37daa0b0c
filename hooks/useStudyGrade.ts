import { updateSettings } from '@/redux/settingsSlice';

import { useAppDispatch, useAppSelector } from './redux';

const DEFAULT_GRADE = 1;

/** The user's grade, or the first grade until they choose one. */
export function useStudyGrade() {
  const dispatch = useAppDispatch();
  return {
    grade: useAppSelector((state) => state.settings.grade) ?? DEFAULT_GRADE,
    setGrade: (grade: number) => {
      dispatch(updateSettings({ grade }));
    },
  };
}
