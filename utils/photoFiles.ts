import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { Photo } from '@/types/photo';

import { AppError } from './errors';

/** About 290 dpi on an A4 page. */
const MAX_PIXEL_COUNT = 8_000_000;
const JPEG_QUALITY = 0.92;

/** JPEG would turn the transparent pixels of these types black. */
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

async function transformImage(
  uri: string,
  format: SaveFormat,
  addSteps: (context: ImageManipulatorContext, source: ImageRef) => void,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  let source: ImageRef | undefined;
  let result: ImageRef | undefined;
  try {
    source = await context.renderAsync();
    addSteps(context, source);
    result = await context.renderAsync();
    const file = await result.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri: file.uri, width: file.width, height: file.height };
  } catch (cause) {
    throw new AppError('unreadable_image', `Cannot decode the image at ${uri.slice(0, 200)}`, {
      cause,
    });
  } finally {
    source?.release();
    result?.release();
    context.release();
  }
}

/** Converts any image that the system can decode, HEIC included, to an upright JPEG or PNG. */
export function importPhoto(uri: string, mimeType = 'image/jpeg'): Promise<Photo> {
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return transformImage(uri, format, (context, { width, height }) => {
    // The area is limited, not the longer side, so that a long screenshot stays legible.
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
    if (scale < 1)
      context.resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
  });
}

/** Returns a copy of `photo`, turned a quarter clockwise. */
export function rotatePhoto(photo: Photo): Promise<Photo> {
  const format = getPhotoExtension(photo) === 'jpg' ? SaveFormat.JPEG : SaveFormat.PNG;
  return transformImage(photo.uri, format, (context) => context.rotate(90));
}

export function getPhotoExtension(photo: Photo): 'jpg' | 'png' {
  return photo.uri.endsWith('.jpg') ? 'jpg' : 'png';
}
