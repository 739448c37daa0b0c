import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PictureControls from '@/components/Picture/PictureControls';
import Screen from '@/components/Screen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { colors } from '@/components/ui/theme';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { buildCollageStrip } from '@/stripBuilders/buildCollageStrip';
import { listCollageLayouts } from '@/stripBuilders/collageLayouts';

import CollageCanvas from './CollageCanvas';
import CollageToolbar from './CollageToolbar';
import LayoutPicker from './LayoutPicker';
import { useCollageDraft } from './useCollageDraft';

export default function CollageScreen() {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const editor = useCollageDraft();
  const { draft, photos, updateDraft } = editor;
  const [selectedPath, setSelectedPath] = useState<string | null>(null);
  const selectedIndex = photos.findIndex(({ path }) => path === selectedPath);
  const layouts = listCollageLayouts(photos.length);
  const collageLayout = layouts.at(draft.layoutIndex);
  const title = t('tools.names.collage');

  if (!collageLayout) {
    const state = photos.length === 0 ? 'collage' : 'onePhoto';
    return (
      <Screen title={title}>
        <EmptyState
          icon="view-dashboard-outline"
          tone="coral"
          title={t(`image.empty.${state}.title`)}
          message={t(`image.empty.${state}.message`)}
        >
          <Button label={t('image.addPhotos')} icon="image-plus" onPress={editor.addPhotos} />
          {photos.length > 0 && (
            <Button
              label={t('image.startOver')}
              variant="secondary"
              onPress={editor.removeAllPhotos}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const document = buildCollageStrip(photos, collageLayout, draft);
  const layoutPanel = {
    label: t('image.layout'),
    content: (
      <LayoutPicker
        layouts={layouts}
        selectedIndex={draft.layoutIndex}
        onSelect={(layoutIndex) => updateDraft({ layoutIndex })}
      />
    ),
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          <PictureControls value={draft} onChange={updateDraft} firstPanel={layoutPanel} />
          <Button
            label={t('common.preview')}
            icon="printer-eye"
            onPress={() => openPreview({ title, sourceType: 'image', documents: [document] })}
          />
        </>
      }
    >
      <CollageToolbar editor={editor} selectedIndex={selectedIndex} />
      <CollageCanvas
        document={document}
        collageLayout={collageLayout}
        photos={photos}
        selectedIndex={selectedIndex}
        onPressCell={(index) =>
          setSelectedPath(index === selectedIndex ? null : photos[index].path)
        }
        onFramingChange={editor.setFraming}
      />
      <AppText variant="secondary" color={colors.backdropText} isCentered>
        {t('image.collageHint')}
      </AppText>
    </Screen>
  );
}
