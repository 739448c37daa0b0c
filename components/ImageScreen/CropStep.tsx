import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CropEditor from '@/components/Photo/CropEditor';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { FULL_CROP, type CropRect, type Photo } from '@/types/photo';

interface CropStepProps {
  photo: Photo;
  crop: CropRect;
  onChange: (crop: CropRect) => void;
  onClose: () => void;
}

export default function CropStep({ onClose, ...editorProps }: CropStepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('image.crop')}
      isScrollable={false}
      onBack={onClose}
      footer={
        <View style={layout.row}>
          <Button
            label={t('image.wholePhoto')}
            variant="secondary"
            onPress={() => editorProps.onChange(FULL_CROP)}
            style={layout.fill}
          />
          <Button label={t('common.done')} onPress={onClose} style={layout.fill} />
        </View>
      }
    >
      <View style={[layout.fill, layout.screenContent]}>
        <CropEditor {...editorProps} />
      </View>
    </Screen>
  );
}
