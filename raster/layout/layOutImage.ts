import { FULL_CROP } from '@/types/photo';
import type { Picture } from '@/types/picture';
import type { Box } from '@/types/shape';
import type { PictureBlock } from '@/types/strip';

import { createSkiaImage, loadGrayImage } from '../grayImage';
import type { RenderScope } from '../renderScope';
import { computeToneCurve } from '../tone';
import { createLayout, getAlignmentOffset, type Layout, type Painter } from './layout';

/** Returns a painter that stretches the picture's crop over `box`. */
export async function createPicturePainter(
  scope: RenderScope,
  picture: Picture,
  box: Box,
): Promise<Painter> {
  const { skia, enums, trackObject } = scope;
  const { uri, crop = FULL_CROP } = picture;
  const grayImage = await loadGrayImage(scope.parent, uri, box.width / crop.width);
  const image = trackObject(createSkiaImage(scope, grayImage));
  const paint = trackObject(skia.Paint());
  if (picture.tone ?? picture.autoTone) {
    const { gain, offset } = computeToneCurve(grayImage, picture);
    const channel = [gain, 0, 0, 0, offset];
    const matrix = [...channel, ...channel, ...channel, 0, 0, 0, 1, 0];
    paint.setColorFilter(trackObject(skia.ColorFilter.MakeMatrix(matrix)));
  }
  const fullWidth = box.width / crop.width;
  const fullHeight = box.height / crop.height;

  // A source rectangle would turn mipmaps off, so the whole image is drawn through a clip.
  return (canvas) => {
    canvas.save();
    canvas.clipRect(
      skia.XYWHRect(box.x, box.y, box.width, box.height),
      enums.ClipOp.Intersect,
      false,
    );
    canvas.translate(box.x - crop.x * fullWidth, box.y - crop.y * fullHeight);
    canvas.scale(fullWidth / image.width(), fullHeight / image.height());
    canvas.drawImageOptions(image, 0, 0, enums.FilterMode.Linear, enums.MipmapMode.Nearest, paint);
    canvas.restore();
  };
}

export async function layOutImage(
  scope: RenderScope,
  block: PictureBlock,
  contentWidth: number,
): Promise<Layout> {
  const {
    crop = FULL_CROP,
    maxWidth = contentWidth,
    maxHeight = Infinity,
    align = 'center',
  } = block;
  const image = await loadGrayImage(scope.parent, block.uri, contentWidth / crop.width);
  const aspectRatio = (image.width * crop.width) / (image.height * crop.height);
  const width = Math.max(1, Math.floor(Math.min(contentWidth, maxWidth, maxHeight * aspectRatio)));
  const height = Math.max(1, Math.round(width / aspectRatio));
  const x = getAlignmentOffset(align, contentWidth - width);
  const paintPicture = await createPicturePainter(scope, block, { x, y: 0, width, height });
  const isDithered = block.binarizationMode === 'dither';
  return createLayout(
    height,
    paintPicture,
    isDithered ? (block.ditherStyle ?? 'floydSteinberg') : 'none',
  );
}
