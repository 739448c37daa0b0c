import type { Painter } from '../layout/layout';
import { toSkiaMatrix } from '../matrix';
import { createFillPaint, createStrokePaint, parsePath } from '../paint';
import type { RenderScope } from '../renderScope';
import { createSkiaTextStyle } from '../text/skiaTextStyle';
import type { SpanStyle } from '../text/textSpans';
import type { FormulaPiece, PathMark, TextMark } from './formulaPiece';

/** Added around every path: without it, minus signs and fraction bars vanish at 1 bit. */
const THICKENING_DOTS = 0.35;

function createTextPainter(scope: RenderScope, mark: TextMark, style: SpanStyle): Painter {
  const builder = scope.fonts.getParagraphBuilder('left');
  builder.pushStyle(createSkiaTextStyle(scope, { ...style, size: mark.fontSize }));
  builder.addText(mark.text);
  const paragraph = scope.trackObject(builder.build());
  paragraph.layout(2 * mark.fontSize * mark.text.length);
  const baseline = paragraph.getLineMetrics().at(0)?.baseline ?? 0;
  return (canvas) => paragraph.paint(canvas, 0, -baseline);
}

/** Returns a painter whose origin is the start of the piece's baseline. */
export function createFormulaPainter(
  scope: RenderScope,
  piece: FormulaPiece,
  style: SpanStyle,
): Painter {
  const ink = style.isInverted ? 'white' : 'black';
  const fillPaint = createFillPaint(scope, ink);
  const strokePaint = createStrokePaint(scope, ink, 0);

  function createPathPainter({ data, transform, strokeWidth = 0 }: PathMark): Painter {
    const path = parsePath(scope, data);
    const [a, b, c, d] = transform;
    const dotsPerUnit = style.size * Math.min(Math.hypot(a, b), Math.hypot(c, d));
    return (canvas) => {
      if (strokeWidth === 0) canvas.drawPath(path, fillPaint);
      strokePaint.setStrokeWidth(strokeWidth + THICKENING_DOTS / dotsPerUnit);
      canvas.drawPath(path, strokePaint);
    };
  }

  const marks = piece.marks.map((mark) => ({
    clip: mark.clip,
    matrix: toSkiaMatrix(mark.transform),
    paintContent:
      mark.type === 'path' ? createPathPainter(mark) : createTextPainter(scope, mark, style),
  }));
  return (canvas) => {
    for (const { clip, matrix, paintContent } of marks) {
      canvas.save();
      canvas.scale(style.size, style.size);
      if (clip) canvas.clipRect(clip, scope.enums.ClipOp.Intersect, true);
      canvas.concat(matrix);
      paintContent(canvas);
      canvas.restore();
    }
  };
}
