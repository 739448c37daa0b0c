import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type {
  CircleShape,
  LineShape,
  PathShape,
  RectShape,
  Shape,
  ShapeStyle,
} from '@/types/shape';
import type { DrawingBlock } from '@/types/strip';

import { toSkiaMatrix } from '../matrix';
import { createFillPaint, createStrokePaint, parsePath } from '../paint';
import type { RenderScope } from '../renderScope';
import { createTextShapePainter } from '../text/fitText';
import { createPicturePainter } from './layOutImage';
import { createLayout, type Layout, type Painter } from './layout';

const DEFAULT_STROKE_WIDTH = 2;

type GeometryPainter = (canvas: SkCanvas, paint: SkPaint) => void;

function createGeometryPainter(
  scope: RenderScope,
  shape: LineShape | RectShape | CircleShape | PathShape,
): GeometryPainter {
  const { skia, trackObject } = scope;
  switch (shape.type) {
    case 'line':
      return (canvas, paint) => canvas.drawLine(shape.x1, shape.y1, shape.x2, shape.y2, paint);
    case 'rect': {
      const { x, y, width, height, cornerRadius = 0 } = shape;
      const rect = skia.RRectXY(skia.XYWHRect(x, y, width, height), cornerRadius, cornerRadius);
      return (canvas, paint) => canvas.drawRRect(rect, paint);
    }
    case 'circle':
      return (canvas, paint) =>
        canvas.drawCircle(shape.centerX, shape.centerY, shape.radius, paint);
    case 'path': {
      const builder = trackObject(skia.PathBuilder.MakeFromPath(parsePath(scope, shape.data)));
      if (shape.transform) builder.transform(toSkiaMatrix(shape.transform));
      const transformedPath = trackObject(builder.build());
      return (canvas, paint) => canvas.drawPath(transformedPath, paint);
    }
  }
}

function createPaints(
  scope: RenderScope,
  { fill, strokeWidth, strokeInk = 'black', dash }: ShapeStyle,
): SkPaint[] {
  const width = strokeWidth ?? (fill ? 0 : DEFAULT_STROKE_WIDTH);
  return [
    ...(fill ? [createFillPaint(scope, fill)] : []),
    ...(width > 0 ? [createStrokePaint(scope, strokeInk, width, dash)] : []),
  ];
}

async function createShapePainter(scope: RenderScope, shape: Shape): Promise<Painter> {
  if (shape.type === 'text') return createTextShapePainter(scope, shape);
  if (shape.type === 'picture') return createPicturePainter(scope, shape, shape);
  const paintGeometry = createGeometryPainter(scope, shape);
  const paints = createPaints(scope, shape);
  return (canvas) => paints.forEach((paint) => paintGeometry(canvas, paint));
}

export async function layOutDrawing(
  scope: RenderScope,
  { height, shapes, ditherStyle }: DrawingBlock,
): Promise<Layout> {
  const painters: Painter[] = [];
  for (const shape of shapes) {
    await scope.yieldIfDue();
    painters.push(await createShapePainter(scope, shape));
  }
  return createLayout(
    height,
    (canvas) => painters.forEach((paintContent) => paintContent(canvas)),
    ditherStyle,
  );
}
