import { useCallback } from 'react';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { recognizePage } from '@/services/recognizePage';

import { unwrapLines } from './unwrapLines';
import { useScanDraft } from './useScanDraft';

export interface ScanText {
  text: string;
  isRecognizing: boolean;
  error: unknown;
  /** Discards the edits and recognizes the page again. */
  restartRecognition: () => void;
}

/** Returns the edited text, or else recognizes the page while text output is selected. */
export function useScanText(photoUri: string): ScanText {
  const services = useServices();
  const { draft, updateDraft } = useScanDraft();
  const { pageSettings, script, editedText } = draft;
  const shouldRecognize = draft.output === 'text' && editedText === null;
  const {
    value = '',
    error,
    isLoading,
    reloadValue,
  } = useAsyncValue(
    useCallback(
      async () =>
        shouldRecognize
          ? unwrapLines(await recognizePage(services, photoUri, pageSettings, script))
          : '',
      [services, photoUri, pageSettings, script, shouldRecognize],
    ),
  );

  return {
    text: editedText ?? (isLoading ? '' : value),
    isRecognizing: shouldRecognize && isLoading,
    error,
    restartRecognition() {
      updateDraft({ editedText: null });
      reloadValue();
    },
  };
}
