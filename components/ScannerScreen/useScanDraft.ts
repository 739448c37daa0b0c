import { useTranslation } from 'react-i18next';

import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { deleteFiles } from '@/services/deleteFiles';
import { storeDraftPhoto } from '@/services/storeDraftPhoto';
import type { RecognitionScript } from '@/services/types';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';
import { type Photo, type StoredPhoto } from '@/types/photo';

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
  script: 'latin',
  editedText: null,
};

const INITIAL_CHINESE_DRAFT: ScanDraft = { ...INITIAL_DRAFT, script: 'chinese' };

export function useScanDraft() {
  const isChinese = useTranslation().i18n.language.startsWith('zh');
  const { fileStore } = useServices();
  const { draft, updateDraft } = useDraft(
    'scanner',
    isChinese ? INITIAL_CHINESE_DRAFT : INITIAL_DRAFT,
  );

  /** Starts a new scan. The layout, output and language carry over. */
  async function replacePhoto(photo: Photo | null): Promise<void> {
    const { layout, stripCount } = draft.pageSettings;
    updateDraft({
      photo: photo && (await storeDraftPhoto(fileStore, photo)),
      isCropping: true,
      pageSettings: { ...DEFAULT_PAGE_SETTINGS, layout, stripCount },
      // A rotation replaces the photo too, and keeps the edits.
      editedText: photo ? draft.editedText : null,
    });
    if (draft.photo) await deleteFiles(fileStore, [draft.photo.path]);
  }

  return { draft, updateDraft, replacePhoto };
}
