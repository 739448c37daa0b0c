import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { layout } from '@/components/ui/theme';
import type { Photo } from '@/types/photo';
import { rotatePhoto } from '@/utils/photoFiles';

import CropEditor from './CropEditor';

interface CropPanelProps extends ComponentProps<typeof CropEditor> {
  hint: string;
  onRotate: (rotatedPhoto: Photo) => unknown;
}

/** The content of a crop screen: a hint, the Rotate button and the editor. */
export default function CropPanel({ hint, onRotate, ...editorProps }: CropPanelProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, layout.screenContent]}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {hint}
        </AppText>
        <IconButton
          icon="rotate-right"
          label={t('photo.rotate')}
          isOutlined
          onPress={() => rotatePhoto(editorProps.photo).then(onRotate)}
        />
      </View>
      <CropEditor {...editorProps} />
    </View>
  );
}
