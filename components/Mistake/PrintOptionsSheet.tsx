import { useTranslation } from 'react-i18next';

import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Stepper from '@/components/ui/Stepper';
import SwitchRow from '@/components/ui/SwitchRow';
import { usePrintQuestions } from '@/hooks/usePrintQuestions';

const MAX_WORK_LINE_COUNT = 10;

interface PrintOptionsSheetProps {
  questionCount: number;
  isVisible: boolean;
  onPreview: () => Promise<void>;
  onClose: () => void;
}

export default function PrintOptionsSheet({
  questionCount,
  isVisible,
  onPreview,
  onClose,
}: PrintOptionsSheetProps) {
  const { t } = useTranslation();
  const { options, updateOptions } = usePrintQuestions();
  const hasAnswers = options.answerPosition !== 'none';

  async function handlePreview() {
    await onPreview();
    onClose();
  }

  return (
    <BottomSheet
      title={t('mistakes.print.title', { count: questionCount })}
      isVisible={isVisible}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('mistakes.print.content')}
        options={[
          { value: false, label: t('mistakes.print.questionOnly') },
          { value: true, label: t('mistakes.print.withAnswer') },
        ]}
        value={hasAnswers}
        onChange={(isIncluded) => updateOptions({ answerPosition: isIncluded ? 'inline' : 'none' })}
      />
      {hasAnswers && (
        <SwitchRow
          label={t('mistakes.print.tearOff')}
          description={t('mistakes.print.tearOffHint')}
          value={options.answerPosition === 'tearOff'}
          onChange={(isTearOff) =>
            updateOptions({ answerPosition: isTearOff ? 'tearOff' : 'inline' })
          }
        />
      )}
      <Stepper
        label={t('mistakes.print.workSpace')}
        description={t('mistakes.print.workSpaceHint')}
        value={options.workLineCount}
        min={0}
        max={MAX_WORK_LINE_COUNT}
        onChange={(workLineCount) => updateOptions({ workLineCount })}
      />
      <Button label={t('common.preview')} icon="printer-eye" onPress={handlePreview} />
    </BottomSheet>
  );
}
