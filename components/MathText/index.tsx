import { useMemo, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing, typography } from '@/components/ui/theme';
import { typesetLatex } from '@/raster/formula/typesetLatex';

import FormulaView from './FormulaView';
import HighlightedText from './HighlightedText';
import { splitIntoTokens, truncateTokens } from './mathTokens';

/** The margins of a screen and a card, assumed until the first layout. */
const ESTIMATED_INSET = 2 * (spacing.lg + spacing.md + 1);

interface MathTextProps {
  text: string;
  /** False for typed or recognized text, in which "$" is a dollar sign. */
  isLatex?: boolean;
  /** Approximate when the text has formulas. */
  numberOfLines?: number;
  /** Numbers to mark wherever they occur whole, such as "12" or "0.5". */
  highlights?: readonly string[];
  variant?: keyof typeof typography;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * Text with inline formulas. Words and formulas are items of a wrapping row, because views nested
 * in a native Text cannot extend below its baseline.
 */
export default function MathText({
  text,
  isLatex = true,
  numberOfLines,
  highlights = [],
  variant = 'body',
  color = typography[variant].color,
  style,
}: MathTextProps) {
  const window = useWindowDimensions();
  const fontSize = typography[variant].fontSize * window.fontScale;
  const convertToEm = (width: number) => Math.floor(width / fontSize);
  const [lineWidthEm, setLineWidthEm] = useState(convertToEm(window.width - ESTIMATED_INSET));
  const contents = useMemo(
    () => (isLatex ? typesetLatex(text, lineWidthEm) : [text]),
    [text, isLatex, lineWidthEm],
  );
  const plainText = contents
    .map((content) => (typeof content === 'string' ? content : content.plainText))
    .join('');
  const textProps = { variant, color, highlights };

  if (contents.every((content) => typeof content === 'string')) {
    return (
      <View style={style}>
        <HighlightedText {...textProps} text={plainText} numberOfLines={numberOfLines} />
      </View>
    );
  }
  return (
    <View
      accessible
      aria-label={plainText}
      // A hidden screen reports a width of zero.
      onLayout={({ nativeEvent }) =>
        setLineWidthEm(convertToEm(nativeEvent.layout.width) || lineWidthEm)
      }
      style={[styles.paragraph, style]}
    >
      {truncateTokens(splitIntoTokens(contents), lineWidthEm, numberOfLines).map((token, index) => {
        if (token === '\n') return <View key={index} style={styles.lineBreak} />;
        if (typeof token === 'string')
          return <HighlightedText key={index} {...textProps} text={token} style={styles.word} />;
        return (
          <FormulaView
            key={index}
            piece={token}
            fontSize={fontSize}
            color={color}
            highlights={highlights}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  lineBreak: { width: '100%' },
  word: { maxWidth: '100%' },
});
