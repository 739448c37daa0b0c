import AppText from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';

/** The note at the end of a screen that says where its content comes from. */
export default function ContentCredit({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color={colors.backdropText} isCentered>
      {text}
    </AppText>
  );
}
