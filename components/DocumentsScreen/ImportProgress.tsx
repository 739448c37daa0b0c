import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import LoadingState from '@/components/ui/LoadingState';
import { useAppDispatch } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { PickedDocument } from '@/pdf/pickDocument';
import { importDocument } from '@/redux/documentSlice';

import DocumentFailure from './DocumentFailure';
import FileCard from './FileCard';
import { isRefusal } from './isRefusal';

export interface ImportProps {
  file: PickedDocument;
  onChooseFile: () => Promise<void>;
  /** Called when the import has finished or was cancelled. */
  onClose: () => void;
}

/** Imports `file` while it is mounted; unmounting aborts the upload. */
export default function ImportProgress({ file, onChooseFile, onClose }: ImportProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const {
    value: importedDocument,
    error,
    reloadValue,
  } = useAsyncValue(
    useCallback(
      (signal: AbortSignal) =>
        dispatch(importDocument({ file, onProgress: setProgress }, { signal })).unwrap(),
      [dispatch, file],
    ),
  );

  useEffect(() => {
    if (importedDocument) onClose();
  }, [importedDocument, onClose]);

  function handleRetry() {
    setProgress(0);
    reloadValue();
  }

  function describeProgress() {
    if (file.format === 'pdf') return { message: t('documents.opening') };
    if (progress === 1) return { message: t('documents.converting') };
    return { message: t('documents.uploading', { percent: Math.floor(progress * 100) }), progress };
  }

  if (error !== undefined) {
    return (
      <DocumentFailure
        error={error}
        onChooseFile={onChooseFile}
        onRetry={isRefusal(error) ? undefined : handleRetry}
      />
    );
  }
  return (
    <>
      <FileCard file={file} />
      <LoadingState {...describeProgress()} onCancel={onClose} />
    </>
  );
}
