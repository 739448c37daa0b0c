import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { deleteFiles } from '@/services/deleteFiles';
import { storeDraftPhoto } from '@/services/storeDraftPhoto';
import type { RecognitionScript } from '@/services/types';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';
import { FULL_CROP, type Photo, type StoredPhoto } from '@/types/photo';

export const SCAN_OUTPUTS = ['image', 'text'] as const;

interface ScanDraft {
  photo: StoredPhoto | null;
  isCropping: boolean;
  pageSettings: PageSettings;
  output: (typeof SCAN_OUTPUTS)[number];
  script: RecognitionScript;
  /** Replaces the recognized text from the user's first edit. */
  editedText: string | null;
}

const INITIAL_DRAFT: ScanDraft = {
  photo: null,
  isCropping: true,
  pageSettings: DEFAULT_PAGE_SETTINGS,
  output: 'image',
  script: 'chinese',
  editedText: null,
};

export function useScanDraft() {
  const { fileStore } = useServices();
  const { draft, updateDraft } = useDraft('scanner', INITIAL_DRAFT);

  /** Starts a new scan. The layout, ink switches, output and language carry over. */
  async function replacePhoto(photo: Photo | null): Promise<void> {
    updateDraft({
      photo: photo && (await storeDraftPhoto(fileStore, photo)),
      isCropping: true,
      pageSettings: { ...draft.pageSettings, crop: FULL_CROP, eraserStrokes: [] },
      // A rotation replaces the photo too, and keeps the edits.
      editedText: photo ? draft.editedText : null,
    });
    if (draft.photo) await deleteFiles(fileStore, [draft.photo.path]);
  }

  return { draft, updateDraft, replacePhoto };
}
