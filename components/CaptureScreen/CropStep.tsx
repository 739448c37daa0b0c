import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import CropPanel from '@/components/Photo/CropPanel';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import { colors, layout, radii } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { setCaptureCrop, setCaptureStep } from '@/redux/captureSlice';
import { replaceCapturePhoto } from '@/redux/captureThunks';
import type { CropRect, Photo } from '@/types/photo';

import SavedQuestionsBar from './SavedQuestionsBar';

function getCropStyle({ x, y, width, height }: CropRect): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

export default function CropStep({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const crop = useAppSelector((state) => state.capture.pageSettings.crop);
  const savedCrops = useAppSelector((state) => state.capture.savedCrops);

  function replacePhoto(newPhoto: Photo | null) {
    return dispatch(replaceCapturePhoto(newPhoto)).unwrap();
  }

  return (
    <Screen
      title={t('capture.cropTitle')}
      isScrollable={false}
      footer={
        <>
          <SavedQuestionsBar />
          <View style={layout.row}>
            <Button
              label={t('capture.newPhoto')}
              icon="camera-outline"
              variant="secondary"
              onPress={() => replacePhoto(null)}
              style={layout.fill}
            />
            <Button
              label={t('capture.next')}
              onPress={() => dispatch(setCaptureStep('question'))}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <CropPanel
        hint={t(savedCrops.length === 0 ? 'capture.cropHint' : 'capture.nextCropHint')}
        onRotate={replacePhoto}
        photo={photo}
        crop={crop}
        onChange={(newCrop) => dispatch(setCaptureCrop(newCrop))}
      >
        {savedCrops.map((savedCrop, index) => (
          <View key={index} style={[styles.savedCrop, getCropStyle(savedCrop)]}>
            <Icon name="check-circle" size={18} color={colors.backdropLeaf} />
          </View>
        ))}
      </CropPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  savedCrop: {
    position: 'absolute',
    alignItems: 'flex-end',
    borderWidth: 2,
    borderColor: colors.backdropLeaf,
    borderRadius: radii.tag,
  },
});
