import type { Photo } from '@/types/photo';
import type { PictureStyle } from '@/types/picture';
import type { PictureShape } from '@/types/shape';
import type { StripDocument } from '@/types/strip';
import { getFramedCrop, type Framing } from '@/utils/framing';

import type { CollageLayout } from './collageLayouts';

export interface FramedPhoto extends Photo {
  framing: Framing;
}

export function buildCollageStrip(
  photos: FramedPhoto[],
  { height, cells }: CollageLayout,
  { ditherStyle, tone }: PictureStyle,
): StripDocument {
  const shapes = photos.map((photo, index): PictureShape => {
    const crop = getFramedCrop(photo, cells[index], photo.framing);
    return {
      type: 'picture',
      uri: photo.uri,
      crop,
      autoTone: { region: crop, ditherStyle },
      tone,
      ...cells[index],
    };
  });
  return { margin: 0, blocks: [{ type: 'drawing', height, shapes, ditherStyle }] };
}
