import { useTranslation } from 'react-i18next';

import { GRADES, SUBJECTS } from '@/types/curriculum';

/** Returns every grade and subject as labelled options for a `Select` or a `SegmentedControl`. */
export function useCurriculumOptions() {
  const { t } = useTranslation();
  return {
    gradeOptions: GRADES.map((grade) => ({
      value: grade,
      label: t('common.gradeName', { grade }),
    })),
    subjectOptions: SUBJECTS.map((subject) => ({
      value: subject,
      label: t(`common.subjects.${subject}`),
    })),
  };
}
