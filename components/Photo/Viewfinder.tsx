import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import HapticPressable from '@/components/ui/HapticPressable';
import Icon, { type IconName } from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { colors, layout, radii, spacing } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { Photo } from '@/types/photo';
import { importPhoto } from '@/utils/photoFiles';
import { pickPhotoFile, pickPhotos } from '@/utils/photoPickers';

interface ViewfinderProps {
  hint: string;
  onSubmit: (getPhotos: () => Promise<Photo[]>) => Promise<void>;
  onFailure: () => void;
}

export default function Viewfinder({ hint, onSubmit, onFailure }: ViewfinderProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { runAction: submitPhoto, isRunning } = useAsyncAction(onSubmit);

  async function takePhoto(): Promise<Photo[]> {
    const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
    return picture ? [await importPhoto(picture.uri)] : [];
  }

  function renderSource(
    icon: IconName,
    caption: string,
    label: string,
    getPhotos: () => Promise<Photo[]>,
  ) {
    return (
      <HapticPressable
        aria-label={label}
        disabled={isRunning}
        onPress={() => submitPhoto(getPhotos)}
        style={styles.source}
      >
        <Icon name={icon} size={28} color={colors.inverseText} />
        <AppText variant="caption" color={colors.inverseText}>
          {caption}
        </AppText>
      </HapticPressable>
    );
  }

  return (
    <View style={styles.viewfinder}>
      <View style={layout.fill}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[layout.row, styles.hint]}>
          <AppText variant="label" color={colors.inverseText} style={layout.fill}>
            {hint}
          </AppText>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={t(isTorchOn ? 'photo.lightOff' : 'photo.lightOn')}
            color={colors.inverseText}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <View style={[layout.row, styles.controls]}>
        {renderSource('image-outline', t('photo.photos'), t('photo.choosePhoto'), pickPhotos)}
        <HapticPressable
          aria-label={t('photo.takePhoto')}
          disabled={!isCameraReady || isRunning}
          onPress={() => submitPhoto(takePhoto)}
          style={styles.shutter}
        >
          {isRunning ? (
            <ActivityIndicator color={colors.inverseText} />
          ) : (
            <Icon name="camera" size={28} color={colors.inverseText} />
          )}
        </HapticPressable>
        {renderSource('folder-outline', t('photo.files'), t('photo.chooseFile'), pickPhotoFile)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    margin: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.viewfinder,
  },
  hint: {
    margin: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  controls: { justifyContent: 'space-evenly', paddingVertical: spacing.lg },
  source: { minWidth: 64, alignItems: 'center', gap: spacing.xs },
  shutter: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
