import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import QueryStatus from '@/components/QueryStatus';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { loadMaterials } from '@/redux/materialsSlice';
import { MATERIAL_KINDS, type MaterialContent, type MaterialKind } from '@/types/material';

import ImageMaterials from './ImageMaterials';
import PoemMaterials from './PoemMaterials';
import StickerMaterials from './StickerMaterials';

interface MaterialBrowserProps {
  kind: MaterialKind;
  onChangeKind: (kind: MaterialKind) => void;
  onSelect: (content: MaterialContent) => void;
}

/** The saved and built-in materials of one kind, for the content of a screen or a sheet. */
export default function MaterialBrowser({ kind, onChangeKind, onSelect }: MaterialBrowserProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAsyncValue(useCallback(() => dispatch(loadMaterials()).unwrap(), [dispatch]));
  const contents = useAppSelector((state) => state.materials.items).map(
    (material) => material.content,
  );

  const sections = {
    image: (
      <ImageMaterials
        savedImages={contents.filter((content) => content.kind === 'image')}
        onSelect={onSelect}
      />
    ),
    emoji: (
      <StickerMaterials
        savedStickers={contents.filter((content) => content.kind === 'emoji')}
        onSelect={onSelect}
      />
    ),
    poem: (
      <PoemMaterials
        savedPoems={contents.filter((content) => content.kind === 'poem')}
        onSelect={onSelect}
      />
    ),
  };

  return (
    <>
      <SegmentedControl
        label={t('materials.kind')}
        options={MATERIAL_KINDS.map((value) => ({ value, label: t(`materials.kinds.${value}`) }))}
        value={kind}
        onChange={onChangeKind}
      />
      {query.value ? sections[kind] : <QueryStatus query={query} />}
    </>
  );
}
