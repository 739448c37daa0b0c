import Icon from './Icon';
import { colors } from './theme';

export default function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="check-circle" color={colors.successText} />
  ) : (
    <Icon name="circle-outline" color={colors.controlBorder} />
  );
}
