import type { Photo, StoredPhoto } from '@/types/photo';
import { getPhotoExtension } from '@/utils/photoFiles';

import { storeFile } from './storeFile';
import type { FileStore } from './types';

/** Copies a picked photo out of the cache, so that a draft still has it after a restart. */
export async function storeDraftPhoto(fileStore: FileStore, photo: Photo): Promise<StoredPhoto> {
  const path = await storeFile(fileStore, photo.uri, 'drafts', getPhotoExtension(photo));
  return { path, width: photo.width, height: photo.height };
}
