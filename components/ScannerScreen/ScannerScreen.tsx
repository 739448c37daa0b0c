import { useTranslation } from 'react-i18next';

import PhotoSource from '@/components/Photo/PhotoSource';
import Screen from '@/components/Screen';
import { useStoredPhoto } from '@/hooks/useStoredPhoto';

import CropStep from './CropStep';
import ResultStep from './ResultStep';
import { useScanDraft } from './useScanDraft';

export default function ScannerScreen() {
  const { t } = useTranslation();
  const { draft, replacePhoto } = useScanDraft();
  const photo = useStoredPhoto(draft.photo);

  if (photo) return draft.isCropping ? <CropStep photo={photo} /> : <ResultStep photo={photo} />;
  return (
    <Screen title={t('tools.names.scanner')} isScrollable={false}>
      <PhotoSource onPhoto={replacePhoto} />
    </Screen>
  );
}
