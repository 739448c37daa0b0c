import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PageCleanupEditor from '@/components/PageCleanup/PageCleanupEditor';
import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { layout } from '@/components/ui/theme';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';
import type { Photo } from '@/types/photo';
import type { StripDocument } from '@/types/strip';

import DiscardEditsButton from './DiscardEditsButton';
import ScanTextCard from './ScanTextCard';
import { SCAN_OUTPUTS, useScanDraft } from './useScanDraft';
import { useScanText } from './useScanText';

export default function ResultStep({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const { draft, updateDraft, replacePhoto } = useScanDraft();
  const scanText = useScanText(photo.uri);
  const title = t('tools.names.scanner');
  const isImage = draft.output === 'image';
  const text = scanText.text.trim();
  const document: StripDocument = isImage
    ? buildPageStrip(photo.uri, draft.pageSettings)
    : { blocks: [{ type: 'text', text }] };

  return (
    <Screen
      title={title}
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
            label={t('common.preview')}
            icon="printer-eye"
            isDisabled={!isImage && text === ''}
            onPress={() => openPreview({ title, sourceType: 'scanner', documents: [document] })}
            style={layout.fill}
          />
        </View>
      }
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <SegmentedControl
            label={t('scanner.output')}
            options={SCAN_OUTPUTS.map((value) => ({ value, label: t(`scanner.outputs.${value}`) }))}
            value={draft.output}
            onChange={(output) => updateDraft({ output })}
          />
        </View>
        <IconButton
          icon="crop"
          label={t('scanner.crop')}
          isOutlined
          onPress={() => updateDraft({ isCropping: true })}
        />
      </View>
      {isImage ? (
        <PageCleanupEditor
          photo={photo}
          settings={draft.pageSettings}
          onChange={(pageSettings) => updateDraft({ pageSettings })}
        />
      ) : (
        <>
          <ScanTextCard {...scanText} />
          {text !== '' && <LiveStrip document={document} />}
        </>
      )}
    </Screen>
  );
}
