import { nanoid } from '@reduxjs/toolkit';

import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { deleteFiles } from '@/services/deleteFiles';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';

interface WebPageDraft {
  address: string;
  capturePaths: string[];
  pageSettings: PageSettings;
}

const INITIAL_DRAFT: WebPageDraft = {
  address: '',
  capturePaths: [],
  // A phone's screen is about as many points wide as the paper is dots.
  pageSettings: { ...DEFAULT_PAGE_SETTINGS, layout: 'fit' },
};

export function useWebPageDraft() {
  const { fileStore } = useServices();
  const { draft, getCurrentDraft, updateDraft } = useDraft('webPage', INITIAL_DRAFT);
  const { capturePaths } = draft;

  async function appendCapture(png: Uint8Array): Promise<void> {
    const path = `drafts/${nanoid()}.png`;
    await fileStore.writeFile(path, png);
    updateDraft({ capturePaths: [...getCurrentDraft().capturePaths, path] });
  }

  async function truncateCaptures(captureCount: number): Promise<void> {
    updateDraft({ capturePaths: capturePaths.slice(0, captureCount) });
    await deleteFiles(fileStore, capturePaths.slice(captureCount));
  }

  const captureUris = capturePaths.map((path) => fileStore.getUri(path));
  return { draft, captureUris, updateDraft, appendCapture, truncateCaptures };
}
