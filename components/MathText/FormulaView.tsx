import { Fragment, useId } from 'react';
import Svg, { ClipPath, G, Path, Rect, Text } from 'react-native-svg';

import { tones } from '@/components/ui/theme';
import type { FormulaMark, FormulaPiece } from '@/raster/formula/formulaPiece';

/** The middle of a line of system text, in em above its baseline. */
const LINE_CENTER_EM = 0.35;
const PADDING_EM = 0.1;
/** A digit's box and the weight that matches system text, in thousandths of an em. */
const DIGIT_BOX = { x: -20, y: -180, width: 540, height: 1020 };
const STROKE_WIDTHS = { regular: 12, highlighted: 45 };

interface FormulaViewProps {
  piece: FormulaPiece;
  fontSize: number;
  color: string;
  highlights: readonly string[];
}

function formatTransform({ transform }: FormulaMark): string {
  return `matrix(${transform.map((value) => value.toFixed(7)).join(' ')})`;
}

/** A formula piece, padded so that centring it on a line of text aligns their baselines. */
export default function FormulaView({ piece, fontSize, color, highlights }: FormulaViewProps) {
  const id = useId().replace(/\W/g, '');
  const halfHeight =
    Math.max(piece.ascent - LINE_CENTER_EM, piece.descent + LINE_CENTER_EM) + PADDING_EM;
  const width = Math.max(piece.width, PADDING_EM);
  const isHighlighted = ({ numberText = '' }: FormulaMark) => highlights.includes(numberText);

  function renderMark(mark: FormulaMark) {
    const ink = isHighlighted(mark) ? tones.coral.text : color;
    if (mark.type === 'text') {
      return (
        <Text transform={formatTransform(mark)} fontSize={mark.fontSize} fill={ink}>
          {mark.text}
        </Text>
      );
    }
    return (
      <Path
        d={mark.data}
        transform={formatTransform(mark)}
        fill={mark.strokeWidth ? 'none' : ink}
        stroke={ink}
        strokeWidth={
          mark.strokeWidth ?? STROKE_WIDTHS[isHighlighted(mark) ? 'highlighted' : 'regular']
        }
      />
    );
  }

  return (
    <Svg
      width={Math.ceil(width * fontSize)}
      height={Math.ceil(2 * halfHeight * fontSize)}
      viewBox={`0 ${-LINE_CENTER_EM - halfHeight} ${width} ${2 * halfHeight}`}
    >
      {piece.marks.filter(isHighlighted).map((mark, index) => (
        <Rect
          key={index}
          {...DIGIT_BOX}
          transform={formatTransform(mark)}
          fill={tones.coral.surface}
        />
      ))}
      {piece.marks.map((mark, index) =>
        mark.clip ? (
          <Fragment key={index}>
            <ClipPath id={`${id}-${index}`}>
              <Rect {...mark.clip} />
            </ClipPath>
            <G clipPath={`url(#${id}-${index})`}>{renderMark(mark)}</G>
          </Fragment>
        ) : (
          <Fragment key={index}>{renderMark(mark)}</Fragment>
        ),
      )}
    </Svg>
  );
}
