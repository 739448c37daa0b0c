import { encodeRecognitionPng } from '@/raster/page';
import type { PageSettings } from '@/types/page';

import type { AppServices, RecognitionScript } from './types';

/** Cleans up the crop of a photo and returns its text. */
export async function recognizePage(
  { raster, fileStore, textRecognizer }: AppServices,
  photoUri: string,
  settings: PageSettings,
  script: RecognitionScript,
): Promise<string> {
  const png = await encodeRecognitionPng(raster, photoUri, settings);
  const pngUri = await fileStore.writeTemporaryFile(png, 'png');
  try {
    return await textRecognizer.recognizeText(pngUri, script);
  } finally {
    await fileStore.deleteTemporaryFile(pngUri);
  }
}
