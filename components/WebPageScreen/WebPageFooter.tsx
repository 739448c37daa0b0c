import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { useServices } from '@/hooks/useServices';
import { buildWebPageStrip } from '@/stripBuilders/buildWebPageStrip';

import CapturesRow from './CapturesRow';
import { useWebPageDraft } from './useWebPageDraft';

interface WebPageFooterProps {
  canCapture: boolean;
  capturePng: () => Promise<Uint8Array>;
}

/** Previews the visible content at once, or collects several captures first. */
export default function WebPageFooter({ canCapture, capturePng }: WebPageFooterProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const openPreview = useOpenPreview();
  const { draft, captureUris, appendCapture } = useWebPageDraft();
  const hasCaptures = captureUris.length > 0;

  function previewCaptures(uris: string[]) {
    openPreview({
      title: t('tools.names.web'),
      sourceType: 'web',
      documents: [buildWebPageStrip(uris, draft.pageSettings)],
    });
  }

  async function handleCapture() {
    previewCaptures([await fileStore.writeTemporaryFile(await capturePng(), 'png')]);
  }

  return (
    <>
      {hasCaptures && <CapturesRow />}
      <View style={layout.row}>
        <Button
          label={t('webPage.addCapture')}
          icon="plus"
          variant="secondary"
          isDisabled={!canCapture}
          onPress={() => capturePng().then(appendCapture)}
          style={layout.fill}
        />
        {hasCaptures ? (
          <Button
            label={t('common.preview')}
            icon="printer-eye"
            onPress={() => previewCaptures(captureUris)}
            style={layout.fill}
          />
        ) : (
          <Button
            label={t('webPage.capture')}
            icon="crop-free"
            isDisabled={!canCapture}
            onPress={handleCapture}
            style={layout.fill}
          />
        )}
      </View>
    </>
  );
}
