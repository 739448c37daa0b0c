import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CropPanel from '@/components/Photo/CropPanel';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import type { Photo } from '@/types/photo';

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
      <CropPanel
        hint={t('scanner.cropHint')}
        onRotate={replacePhoto}
        photo={photo}
        crop={pageSettings.crop}
        onChange={(crop) => updateDraft({ pageSettings: { ...pageSettings, crop } })}
      />
    </Screen>
  );
}
