import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/types/photo';
import { pickPhotoFile, pickPhotos } from '@/utils/photoPickers';

import { useCameraAccess } from './useCameraAccess';
import Viewfinder from './Viewfinder';

interface PhotoSourceProps {
  /** Shown over the viewfinder. */
  hint?: string;
  onPhoto: (photo: Photo) => unknown;
}

/** Fills a non-scrolling screen with the camera, or with the other sources when it is unavailable. */
export default function PhotoSource({ hint, onPhoto }: PhotoSourceProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { access, requestAccess, reportFailure } = useCameraAccess();

  async function submitPhoto(getPhotos: () => Promise<Photo[]>) {
    const photo = (await getPhotos()).at(0);
    if (photo) await onPhoto(photo);
  }

  if (access === 'checking') return null;
  if (access === 'granted')
    return (
      <Viewfinder hint={hint ?? t('photo.hint')} onSubmit={submitPhoto} onFailure={reportFailure} />
    );

  return (
    <ScrollView contentContainerStyle={layout.screenContent}>
      <EmptyState
        icon={access === 'requestable' ? 'camera-outline' : 'camera-off-outline'}
        tone={access === 'requestable' ? 'green' : 'amber'}
        title={t(`photo.access.${access}.title`)}
        message={t(`photo.access.${access}.message`)}
      >
        {access === 'requestable' && (
          <Button label={t('photo.allowCamera')} icon="camera" onPress={requestAccess} />
        )}
        <Button
          label={t('photo.choosePhoto')}
          icon="image-outline"
          variant={access === 'requestable' ? 'secondary' : 'primary'}
          onPress={() => submitPhoto(pickPhotos)}
        />
        <Button
          label={t('photo.chooseFile')}
          icon="folder-outline"
          variant="secondary"
          onPress={() => submitPhoto(pickPhotoFile)}
        />
        {access === 'denied' && (
          <Button
            label={t('common.openSettings')}
            variant="text"
            onPress={system.openAppSettings}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
