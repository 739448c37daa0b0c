import { createMaterialBlocks } from '@/journal/noteBlocks';
import type { MaterialContent } from '@/types/material';
import type { NoteBlock } from '@/types/note';
import type { Photo } from '@/types/photo';
import { getPhotoExtension } from '@/utils/photoFiles';

import { storeFile } from './storeFile';
import type { FileStore } from './types';

/** Stores a copy of `photo`, and returns the note blocks that show it. */
export async function copyPhotoIntoNote(fileStore: FileStore, photo: Photo): Promise<NoteBlock[]> {
  const path = await storeFile(fileStore, photo.uri, 'notes', getPhotoExtension(photo));
  return createMaterialBlocks({ kind: 'image', path, aspectRatio: photo.width / photo.height });
}

/** Returns a material as note blocks. Its image is copied, so either can be deleted on its own. */
export function copyMaterialIntoNote(fileStore: FileStore, content: MaterialContent): Promise<NoteBlock[]> {
  if (content.kind !== 'image') return Promise.resolve(createMaterialBlocks(content));
  return copyPhotoIntoNote(fileStore, { uri: fileStore.getUri(content.path), width: content.aspectRatio, height: 1 });
}
