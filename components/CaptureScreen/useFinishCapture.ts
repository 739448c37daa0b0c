import { useAppDispatch } from '@/hooks/redux';
import { usePrintQuestions } from '@/hooks/usePrintQuestions';
import { finishCapture } from '@/redux/captureThunks';
import { navigateBack } from '@/utils/navigation';

export function useFinishCapture() {
  const dispatch = useAppDispatch();
  const { previewQuestions } = usePrintQuestions();

  async function leaveCapture(): Promise<void> {
    navigateBack();
    await dispatch(finishCapture());
  }

  async function leaveAndPrint(questionIds: string[]): Promise<void> {
    await leaveCapture();
    await previewQuestions(questionIds);
  }

  return { leaveCapture, leaveAndPrint };
}
