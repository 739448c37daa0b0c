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
  const { draft, getCurrentDraft, updateDraft } = useDraft('collage', INITIAL_DRAFT);
  const { photos } = draft;

  async function pickAndStorePhotos(maxCount: number): Promise<CollagePhoto[]> {
    const pickedPhotos = await pickPhotos(maxCount);
    const storedPhotos = await Promise.all(
      pickedPhotos.map((photo) => storeDraftPhoto(fileStore, photo)),
    );
    return storedPhotos.map((photo) => ({ ...photo, framing: DEFAULT_FRAMING }));
  }

  /** Applies `getPhotos` to the current photos, and deletes the files that are then unused. */
  async function updatePhotos(
    getPhotos: (currentPhotos: CollagePhoto[]) => CollagePhoto[],
    pickedPhotos: CollagePhoto[] = [],
  ): Promise<void> {
    const currentPhotos = getCurrentDraft().photos;
    const newPhotos = getPhotos(currentPhotos).slice(0, COLLAGE_PHOTO_COUNT_RANGE.max);
    updateDraft({ photos: newPhotos });
    const unusedPaths = [...currentPhotos, ...pickedPhotos]
      .map(({ path }) => path)
      .filter((path) => !newPhotos.some((photo) => photo.path === path));
    await deleteFiles(fileStore, unusedPaths);
  }

  function splicePhotos(index: number, replacements: CollagePhoto[]): Promise<void> {
    const { path } = photos[index];
    return updatePhotos(
      (currentPhotos) =>
        currentPhotos.flatMap((photo) => (photo.path === path ? replacements : photo)),
      replacements,
    );
  }

  async function addPhotos(): Promise<void> {
    const pickedPhotos = await pickAndStorePhotos(COLLAGE_PHOTO_COUNT_RANGE.max - photos.length);
    await updatePhotos((currentPhotos) => [...currentPhotos, ...pickedPhotos], pickedPhotos);
  }

  async function replacePhoto(index: number): Promise<void> {
    const replacements = await pickAndStorePhotos(1);
    if (replacements.length > 0) await splicePhotos(index, replacements);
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
    removePhoto: (index: number) => splicePhotos(index, []),
    removeAllPhotos: () => updatePhotos(() => []),
    swapWithNext,
    setFraming: (index: number, framing: Framing) =>
      void splicePhotos(index, [{ ...photos[index], framing }]),
  };
}
