import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { deleteFiles } from '@/services/deleteFiles';
import { storeDraftPhoto } from '@/services/storeDraftPhoto';
import { COLLAGE_PHOTO_COUNT_RANGE } from '@/stripBuilders/collageLayouts';
import type { StoredPhoto } from '@/types/photo';
import { DEFAULT_PICTURE_STYLE, type PictureStyle } from '@/types/picture';
import { DEFAULT_FRAMING, type Framing } from '@/utils/framing';
import { pickPhotos } from '@/utils/photoPickers';

interface CollagePhoto extends StoredPhoto {
  framing: Framing;
}

interface CollageDraft extends PictureStyle {
  photos: CollagePhoto[];
  layoutIndex: number;
}

const INITIAL_DRAFT: CollageDraft = { ...DEFAULT_PICTURE_STYLE, photos: [], layoutIndex: 0 };

export type CollageEditor = ReturnType<typeof useCollageDraft>;

export function useCollageDraft() {
  const { fileStore } = useServices();
  const { draft, updateDraft } = useDraft('collage', INITIAL_DRAFT);
  const { photos } = draft;

  async function pickAndStorePhotos(maxCount: number): Promise<CollagePhoto[]> {
    const pickedPhotos = await pickPhotos(maxCount);
    const storedPhotos = await Promise.all(
      pickedPhotos.map((photo) => storeDraftPhoto(fileStore, photo)),
    );
    return storedPhotos.map((photo) => ({ ...photo, framing: DEFAULT_FRAMING }));
  }

  function splicePhotos(index: number, replacements: CollagePhoto[]): void {
    updateDraft({
      photos: [...photos.slice(0, index), ...replacements, ...photos.slice(index + 1)],
    });
  }

  async function addPhotos(): Promise<void> {
    splicePhotos(
      photos.length,
      await pickAndStorePhotos(COLLAGE_PHOTO_COUNT_RANGE.max - photos.length),
    );
  }

  async function replacePhoto(index: number): Promise<void> {
    const replacements = await pickAndStorePhotos(1);
    if (replacements.length === 0) return;
    splicePhotos(index, replacements);
    await deleteFiles(fileStore, [photos[index].path]);
  }

  async function removePhoto(index: number): Promise<void> {
    splicePhotos(index, []);
    await deleteFiles(fileStore, [photos[index].path]);
  }

  async function removeAllPhotos(): Promise<void> {
    updateDraft({ photos: [] });
    await deleteFiles(
      fileStore,
      photos.map(({ path }) => path),
    );
  }

  function swapWithNext(index: number): void {
    const nextIndex = (index + 1) % photos.length;
    const swappedPhotos = [...photos];
    swappedPhotos[index] = photos[nextIndex];
    swappedPhotos[nextIndex] = photos[index];
    updateDraft({ photos: swappedPhotos });
  }

  return {
    draft,
    updateDraft,
    photos: photos.map((photo) => ({ ...photo, uri: fileStore.getUri(photo.path) })),
    addPhotos,
    replacePhoto,
    removePhoto,
    removeAllPhotos,
    swapWithNext,
    setFraming: (index: number, framing: Framing) =>
      splicePhotos(index, [{ ...photos[index], framing }]),
  };
}
