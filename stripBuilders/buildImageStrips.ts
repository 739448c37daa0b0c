import type { CropRect } from '@/types/photo';
import type { PictureStyle } from '@/types/picture';
import type { DrawingBlock, PictureBlock, StripDocument } from '@/types/strip';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

export const SPLIT_STRIP_COUNTS = [2, 3, 4];

/** The strip's number above a line to cut along. */
function buildNumberHeader(stripIndex: number, stripCount: number): DrawingBlock {
  const text = `${stripIndex + 1} / ${stripCount}`;
  return {
    type: 'drawing',
    height: 44,
    shapes: [
      { type: 'text', text, align: 'center', x: 0, y: 4, width: STRIP_WIDTH_DOTS, height: 32 },
      { type: 'line', x1: 3, y1: 41, x2: STRIP_WIDTH_DOTS, y2: 41, dash: [10, 6] },
    ],
  };
}

/** Prints a crop from edge to edge on one strip, or across numbered strips that join exactly. */
export function buildImageStrips(
  uri: string,
  crop: CropRect,
  { ditherStyle, tone }: PictureStyle,
  stripCount: number,
): StripDocument[] {
  const width = crop.width / stripCount;
  return Array.from({ length: stripCount }, (_, stripIndex) => {
    const picture: PictureBlock = {
      type: 'image',
      binarizationMode: 'dither',
      uri,
      crop: { ...crop, x: crop.x + stripIndex * width, width },
      autoTone: { region: crop, ditherStyle },
      tone,
      ditherStyle,
    };
    const header = stripCount > 1 ? [buildNumberHeader(stripIndex, stripCount)] : [];
    return { margin: 0, blocks: [...header, picture] };
  });
}
