import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import { useAppSelector } from '@/hooks/redux';
import { useServices } from '@/hooks/useServices';
import { pickDocument, type PickedDocument } from '@/pdf/pickDocument';

import ChooseFileStep from './ChooseFileStep';
import DocumentFailure from './DocumentFailure';
import ImportStep from './ImportStep';
import OpenDocumentStep from './OpenDocumentStep';

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const openDocument = useAppSelector((state) => state.document.openDocument);
  const [pickedFile, setPickedFile] = useState<PickedDocument>();
  const [refusal, setRefusal] = useState<unknown>();

  useEffect(() => {
    if (!pickedFile) return undefined;
    return () => void Promise.allSettled([fileStore.deleteTemporaryFile(pickedFile.uri)]);
  }, [fileStore, pickedFile]);

  async function handleChooseFile() {
    try {
      const file = await pickDocument(fileStore);
      if (!file) return;
      setRefusal(undefined);
      setPickedFile(file);
    } catch (error) {
      setRefusal(error);
      setPickedFile(undefined);
    }
  }

  if (pickedFile) {
    return (
      <ImportStep
        key={pickedFile.uri}
        file={pickedFile}
        onChooseFile={handleChooseFile}
        onClose={() => setPickedFile(undefined)}
      />
    );
  }
  if (refusal !== undefined) {
    return (
      <Screen
        title={t('documents.title')}
        onBack={openDocument ? () => setRefusal(undefined) : undefined}
      >
        <DocumentFailure error={refusal} onChooseFile={handleChooseFile} />
      </Screen>
    );
  }
  if (openDocument) {
    return (
      <OpenDocumentStep
        key={openDocument.path}
        document={openDocument}
        onChooseFile={handleChooseFile}
        onRefuse={setRefusal}
      />
    );
  }
  return <ChooseFileStep onChooseFile={handleChooseFile} />;
}
