import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photo } from '@/types/photo';

import { importPhoto } from './photoFiles';

/** Imports one at a time, since a decoded 48-megapixel photo takes about 200 MB. */
async function importAssets(assets: { uri: string; mimeType?: string }[]): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const { uri, mimeType } of assets) photos.push(await importPhoto(uri, mimeType));
  return photos;
}

/** Opens the system photo picker, which needs no permission. Returns no photos when cancelled. */
export async function pickPhotos(maxCount = 1): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return importAssets(assets?.slice(0, maxCount) ?? []);
}

/** Opens the system file picker for one image. Returns no photos when cancelled. */
export async function pickPhotoFile(): Promise<Photo[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*' });
  return importAssets(assets ?? []);
}
