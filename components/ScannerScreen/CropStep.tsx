import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CropEditor from '@/components/Photo/CropEditor';
import Screen from '@/components/Screen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { layout } from '@/components/ui/theme';
import type { Photo } from '@/types/photo';
import { rotatePhoto } from '@/utils/photoFiles';

import DiscardEditsButton from './DiscardEditsButton';
import { useScanDraft } from './useScanDraft';

export default function CropStep({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { draft, updateDraft, replacePhoto } = useScanDraft();
  const { pageSettings } = draft;
  return (
    <Screen
      title={t('tools.names.scanner')}
      isScrollable={false}
      footer={
        <View style={layout.row}>
          <DiscardEditsButton
            label={t('scanner.newScan')}
            icon="camera-outline"
            variant="secondary"
            onPress={() => replacePhoto(null)}
            style={layout.fill}
          />
          <Button
            label={t('scanner.next')}
            onPress={() => updateDraft({ isCropping: false })}
            style={layout.fill}
          />
        </View>
      }
    >
      <View style={[layout.fill, layout.screenContent]}>
        <View style={layout.row}>
          <AppText variant="label" style={layout.fill}>
            {t('scanner.cropHint')}
          </AppText>
          <IconButton
            icon="rotate-right"
            label={t('photo.rotate')}
            isOutlined
            onPress={() => rotatePhoto(photo).then(replacePhoto)}
          />
        </View>
        <CropEditor
          photo={photo}
          crop={pageSettings.crop}
          onChange={(crop) => updateDraft({ pageSettings: { ...pageSettings, crop } })}
        />
      </View>
    </Screen>
  );
}
