import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { getFontFamily } from '@/hooks/usePrintFonts';
import type { TextNode } from '@/types/view';

import { EMOJI_FONT_FAMILY } from './useViewFonts';

const EMOJI_RUN =
  /((?:\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\u200d|[\d#*]\u20e3)+)/u;
/** Asks the system for a colour glyph, most of which a threshold would erase. */
const EMOJI_VARIATION_SELECTOR = /\ufe0f/g;

/**
 * expo-font registers one weight per family. Given `fontWeight`, iOS draws that weight unchanged and
 * Android substitutes its system font, so bold text is overprinted at these offsets in em.
 */
const OVERPRINT_OFFSETS = [
  { x: 0.036, y: 0 },
  { x: 0, y: -0.02 },
  { x: 0.036, y: -0.02 },
];
/** Below this size, a vertical offset closes the gaps between black strokes of Chinese text. */
const MIN_VERTICAL_OVERPRINT_SIZE = 34;
const BOLD_LETTER_SPACING_EM = 0.02;

function renderRuns(text: string) {
  return text
    .replace(EMOJI_VARIATION_SELECTOR, '')
    .split(EMOJI_RUN)
    .map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <Text key={index} allowFontScaling={false} style={styles.emoji}>
          {run}
        </Text>
      ),
    );
}

/** Text in a print font at a fixed size, with emoji as line art. */
export default function PrintText({ node }: { node: TextNode }) {
  const { font = 'sans', size = 24, lineHeight = 1.35, isBold, isInverted } = node;
  const isOverprinted = isBold || isInverted;
  const textStyle: TextStyle = {
    color: isInverted ? 'white' : 'black',
    fontFamily: getFontFamily(font),
    fontSize: size,
    lineHeight: Math.round(size * lineHeight),
    letterSpacing: isOverprinted ? size * BOLD_LETTER_SPACING_EM : 0,
    textAlign: node.align,
    includeFontPadding: false,
  };
  const offsets = OVERPRINT_OFFSETS.filter(
    ({ y }) => y === 0 || isInverted || size >= MIN_VERTICAL_OVERPRINT_SIZE,
  );
  const runs = renderRuns(node.text);

  return (
    <View style={node.style}>
      <Text allowFontScaling={false} style={textStyle}>
        {runs}
      </Text>
      {isOverprinted &&
        offsets.map(({ x, y }, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[
              textStyle,
              StyleSheet.absoluteFill,
              { transform: [{ translateX: x * size }, { translateY: y * size }] },
            ]}
          >
            {runs}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emoji: { fontFamily: EMOJI_FONT_FAMILY },
});
