import { createMaterialBlocks } from '@/journal/noteBlocks';
import type { MaterialContent } from '@/types/material';
import type { NoteBlock } from '@/types/note';
import type { Photo } from '@/types/photo';
import { getPhotoExtension } from '@/utils/photoFiles';

import { storeFile } from './storeFile';
import type { FileStore } from './types';

const NOTES_DIRECTORY = 'notes';

/** Stores a copy of `photo`, and returns the note blocks that show it. */
export async function copyPhotoIntoNote(fileStore: FileStore, photo: Photo): Promise<NoteBlock[]> {
  const path = await storeFile(fileStore, photo.uri, NOTES_DIRECTORY, getPhotoExtension(photo));
  return createMaterialBlocks({ kind: 'image', path, aspectRatio: photo.width / photo.height });
}

/** Returns a material as note blocks. Its image is copied, so either can be deleted on its own. */
export async function copyMaterialIntoNote(
  fileStore: FileStore,
  content: MaterialContent,
): Promise<NoteBlock[]> {
  if (content.kind !== 'image') return createMaterialBlocks(content);
  const extension = content.path.slice(content.path.lastIndexOf('.') + 1);
  const path = await storeFile(
    fileStore,
    fileStore.getUri(content.path),
    NOTES_DIRECTORY,
    extension,
  );
  return createMaterialBlocks({ ...content, path });
}
