import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePdf } from '@/components/Pdf/usePdf';
import Screen from '@/components/Screen';
import LoadingState from '@/components/ui/LoadingState';
import { useAppDispatch } from '@/hooks/redux';
import { useServices } from '@/hooks/useServices';
import { closeDocument, type OpenDocument } from '@/redux/documentSlice';

import DocumentFailure from './DocumentFailure';
import FileCard from './FileCard';
import { isRefusal } from './isRefusal';
import PageSelectionStep from './PageSelectionStep';

interface OpenDocumentStepProps {
  document: OpenDocument;
  onChooseFile: () => Promise<void>;
  onRefuse: (error: unknown) => void;
}

/** Loads the open document, and discards it if it is encrypted, corrupt or too long. */
export default function OpenDocumentStep({
  document,
  onChooseFile,
  onRefuse,
}: OpenDocumentStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const { renderer, rendererView, info, error, reloadPdf } = usePdf(
    fileStore.getUri(document.path),
  );

  useEffect(() => {
    if (!isRefusal(error)) return;
    onRefuse(error);
    void dispatch(closeDocument());
  }, [dispatch, error, onRefuse]);

  return (
    <>
      {rendererView}
      {info ? (
        <PageSelectionStep
          document={document}
          renderer={renderer}
          info={info}
          onChooseFile={onChooseFile}
        />
      ) : (
        <Screen title={t('documents.title')}>
          <FileCard file={document} />
          {error === undefined ? (
            <LoadingState
              message={t('documents.opening')}
              onCancel={() => void dispatch(closeDocument())}
            />
          ) : (
            <DocumentFailure error={error} onChooseFile={onChooseFile} onRetry={reloadPdf} />
          )}
        </Screen>
      )}
    </>
  );
}
