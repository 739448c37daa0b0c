import { useTranslation } from 'react-i18next';

import Select from '@/components/ui/Select';
import { useCurriculumOptions } from '@/hooks/useCurriculumOptions';
import { useStudyGrade } from '@/hooks/useStudyGrade';
import { GRADES } from '@/types/curriculum';

interface GradeSelectProps {
  grades?: readonly number[];
  /** Shown instead of the user's grade, which `grades` may lack. */
  value?: number;
}

/** Changes the user's grade for the whole app. */
export default function GradeSelect({ grades = GRADES, value }: GradeSelectProps) {
  const { t } = useTranslation();
  const { grade, setGrade } = useStudyGrade();
  const { gradeOptions } = useCurriculumOptions();
  return (
    <Select
      label={t('common.grade')}
      options={gradeOptions.filter((option) => grades.includes(option.value))}
      value={value ?? grade}
      onChange={setGrade}
      columnCount={3}
    />
  );
}
