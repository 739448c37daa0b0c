import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Figure } from './questionRecord.js';

const MAX_FIGURE_BYTE_COUNT = 5 * 1024 * 1024;

const MEDIA_TYPE_BY_SIGNATURE = new Map([
  ['89504e', 'image/png'],
  ['ffd8ff', 'image/jpeg'],
]);

/** Reads a figure. It must be inside `baseDirectory`, because every user can download it. */
export async function readFigure(baseDirectory: string, imageFile: string): Promise<Figure> {
  const figurePath = await realpath(path.resolve(baseDirectory, imageFile.replaceAll('\\', '/')));
  if (!figurePath.startsWith(path.join(await realpath(baseDirectory), path.sep))) {
    throw new Error(`"${imageFile}" is outside ${baseDirectory}`);
  }
  if ((await stat(figurePath)).size > MAX_FIGURE_BYTE_COUNT) {
    throw new Error(`"${imageFile}" exceeds ${MAX_FIGURE_BYTE_COUNT} bytes`);
  }
  const content = await readFile(figurePath);
  const mediaType = MEDIA_TYPE_BY_SIGNATURE.get(content.toString('hex', 0, 3));
  if (!mediaType) throw new Error(`"${imageFile}" is not a PNG or JPEG image`);
  return { content, mediaType };
}
