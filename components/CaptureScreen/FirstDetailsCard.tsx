import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import FormGroup from '@/components/ui/FormGroup';
import ListRow from '@/components/ui/ListRow';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useCurriculumOptions } from '@/hooks/useCurriculumOptions';
import { updateCaptureDetails } from '@/redux/captureSlice';

/** Asks for the subject, then the grade, when there is no earlier question to take them from. */
export default function FirstDetailsCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const details = useAppSelector((state) => state.capture.details);
  const userGrade = useAppSelector((state) => state.settings.grade);
  const { gradeOptions, subjectOptions } = useCurriculumOptions();

  return (
    <Card>
      <ListRow title={t('capture.firstDetailsTitle')} subtitle={t('capture.firstDetailsMessage')} />
      {details.subject === null ? (
        <FormGroup label={t('common.subject')}>
          <SegmentedControl
            label={t('common.subject')}
            options={subjectOptions}
            columnCount={3}
            value={details.subject}
            onChange={(subject) => dispatch(updateCaptureDetails({ subject, grade: userGrade }))}
          />
        </FormGroup>
      ) : (
        <FormGroup label={t('common.grade')}>
          <SegmentedControl
            label={t('common.grade')}
            options={gradeOptions}
            columnCount={3}
            value={details.grade}
            onChange={(grade) => dispatch(updateCaptureDetails({ grade }))}
          />
        </FormGroup>
      )}
    </Card>
  );
}
