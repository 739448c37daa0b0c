import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '@/components/ui/BottomSheet';
import FloatingAction from '@/components/ui/FloatingAction';
import { useAppDispatch } from '@/hooks/redux';
import { saveImageMaterial } from '@/redux/materialsSlice';
import type { MaterialKind } from '@/types/material';
import { getPhotoExtension } from '@/utils/photoFiles';
import { pickPhotos } from '@/utils/photoPickers';

import PoemForm from './PoemForm';
import StickerForm from './StickerForm';

const MAX_PICKED_PHOTO_COUNT = 9;

export default function AddMaterialButton({ kind }: { kind: MaterialKind }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const label = t(`materials.add.${kind}`);
  const Form = kind === 'emoji' ? StickerForm : PoemForm;

  async function handleAddPhotos() {
    for (const photo of await pickPhotos(MAX_PICKED_PHOTO_COUNT)) {
      await dispatch(saveImageMaterial({ ...photo, extension: getPhotoExtension(photo) })).unwrap();
    }
  }

  return (
    <>
      <FloatingAction
        label={label}
        icon="plus"
        onPress={kind === 'image' ? handleAddPhotos : () => setIsFormOpen(true)}
      />
      <BottomSheet title={label} isVisible={isFormOpen} onClose={() => setIsFormOpen(false)}>
        <Form onSaved={() => setIsFormOpen(false)} />
      </BottomSheet>
    </>
  );
}
