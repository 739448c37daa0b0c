import MathText from '@/components/MathText';
import { colors } from '@/components/ui/theme';
import type { TextFormat } from '@/types/mistake';

interface QuestionTextProps {
  text: string;
  format: TextFormat;
  numberOfLines?: number;
}

export default function QuestionText({ format, ...textProps }: QuestionTextProps) {
  return <MathText {...textProps} isLatex={format === 'latex'} color={colors.headingText} />;
}
