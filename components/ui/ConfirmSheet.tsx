import BottomSheet from './BottomSheet';
import Confirmation, { type ConfirmationProps } from './Confirmation';

interface ConfirmSheetProps extends ConfirmationProps {
  title: string;
  isVisible: boolean;
}

export default function ConfirmSheet({ title, isVisible, ...confirmation }: ConfirmSheetProps) {
  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </BottomSheet>
  );
}
