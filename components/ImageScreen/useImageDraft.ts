import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { useStoredPhoto } from '@/hooks/useStoredPhoto';
import { deleteFiles } from '@/services/deleteFiles';
import { storeDraftPhoto } from '@/services/storeDraftPhoto';
import { FULL_CROP, type CropRect, type Photo, type StoredPhoto } from '@/types/photo';
import { DEFAULT_PICTURE_STYLE, type PictureStyle } from '@/types/picture';

interface ImageDraft extends PictureStyle {
  photo: StoredPhoto | null;
  crop: CropRect;
  stripCount: number;
}

const INITIAL_IMAGE_DRAFT: ImageDraft = {
  ...DEFAULT_PICTURE_STYLE,
  photo: null,
  crop: FULL_CROP,
  stripCount: 1,
};
const INITIAL_DRAFTS = {
  image: INITIAL_IMAGE_DRAFT,
  split: { ...INITIAL_IMAGE_DRAFT, stripCount: 2 },
};

export type ImageTool = keyof typeof INITIAL_DRAFTS;

export function useImageDraft(tool: ImageTool) {
  const { fileStore } = useServices();
  const { draft, getCurrentDraft, updateDraft } = useDraft(tool, INITIAL_DRAFTS[tool]);

  /** Stores `newPhoto` as the draft's photo, and deletes the file of the previous one. */
  async function replacePhoto(newPhoto: Photo, changes: Partial<ImageDraft>): Promise<void> {
    const storedPhoto = await storeDraftPhoto(fileStore, newPhoto);
    const previousPhoto = getCurrentDraft().photo;
    updateDraft({ ...changes, photo: storedPhoto });
    if (previousPhoto) await deleteFiles(fileStore, [previousPhoto.path]);
  }

  const photo = useStoredPhoto(draft.photo);
  return { draft, photo, updateDraft, replacePhoto };
}
