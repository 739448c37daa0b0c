import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PictureControls from '@/components/Picture/PictureControls';
import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { layout, spacing } from '@/components/ui/theme';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { buildImageStrips, SPLIT_STRIP_COUNTS } from '@/stripBuilders/buildImageStrips';
import { FULL_CROP, type CropRect, type Photo } from '@/types/photo';
import { DEFAULT_PICTURE_STYLE } from '@/types/picture';
import { rotatePhoto } from '@/utils/photoFiles';
import { pickPhotoFile, pickPhotos } from '@/utils/photoPickers';

import CropStep from './CropStep';
import SplitStrips from './SplitStrips';
import { useImageDraft, type ImageTool } from './useImageDraft';

const TOOL_ICONS = { image: 'image-outline', split: 'view-column-outline' } as const;

function rotateCrop({ x, y, width, height }: CropRect): CropRect {
  return { x: 1 - y - height, y: x, width: height, height: width };
}

/** Prints one photo, on one strip or split across several. */
export default function ImageScreen({ tool }: { tool: ImageTool }) {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const { draft, photo, updateDraft, replacePhoto } = useImageDraft(tool);
  const [isCropping, setIsCropping] = useState(false);
  const title = t(`tools.names.${tool}`);

  async function handlePick(openPicker: () => Promise<Photo[]>) {
    const pickedPhoto = (await openPicker()).at(0);
    if (pickedPhoto)
      await replacePhoto(pickedPhoto, { crop: FULL_CROP, tone: DEFAULT_PICTURE_STYLE.tone });
  }

  if (!photo) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={TOOL_ICONS[tool]}
          tone="coral"
          title={t(`image.empty.${tool}.title`)}
          message={t(`image.empty.${tool}.message`)}
        >
          <Button
            label={t('photo.choosePhoto')}
            icon="image-plus"
            onPress={() => handlePick(pickPhotos)}
          />
          <Button
            label={t('photo.chooseFile')}
            variant="secondary"
            onPress={() => handlePick(pickPhotoFile)}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (isCropping) {
    return (
      <CropStep
        photo={photo}
        crop={draft.crop}
        onChange={(crop) => updateDraft({ crop })}
        onClose={() => setIsCropping(false)}
      />
    );
  }

  const documents = buildImageStrips(photo.uri, draft.crop, draft, draft.stripCount);
  const handleRotate = async () =>
    replacePhoto(await rotatePhoto(photo), { crop: rotateCrop(draft.crop) });
  const actionProps = { variant: 'secondary', isCompact: true, style: styles.action } as const;
  const stripCountPanel = {
    label: t('image.strips'),
    content: (
      <SegmentedControl
        label={t('image.strips')}
        options={SPLIT_STRIP_COUNTS.map((value) => ({
          value,
          label: t('image.stripCount', { stripCount: value }),
        }))}
        value={draft.stripCount}
        onChange={(stripCount) => updateDraft({ stripCount })}
      />
    ),
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          <PictureControls
            value={draft}
            onChange={updateDraft}
            firstPanel={tool === 'split' ? stripCountPanel : undefined}
          />
          <Button
            label={t('common.preview')}
            icon="printer-eye"
            onPress={() => openPreview({ title, sourceType: 'image', documents })}
          />
        </>
      }
    >
      <View style={layout.wrappingRow}>
        <Button
          {...actionProps}
          label={t('image.crop')}
          icon="crop"
          onPress={() => setIsCropping(true)}
        />
        <Button
          {...actionProps}
          label={t('photo.rotate')}
          icon="rotate-right"
          onPress={handleRotate}
        />
        <Button
          {...actionProps}
          label={t('image.replace')}
          icon="image-outline"
          onPress={() => handlePick(pickPhotos)}
        />
      </View>
      {tool === 'split' ? (
        <SplitStrips documents={documents} />
      ) : (
        <LiveStrip document={documents[0]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
