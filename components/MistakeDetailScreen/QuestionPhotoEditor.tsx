import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import PageCleanupEditor from '@/components/PageCleanup/PageCleanupEditor';
import CropEditor from '@/components/Photo/CropEditor';
import QueryStatus from '@/components/QueryStatus';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDraft } from '@/hooks/useDraft';
import { useServices } from '@/hooks/useServices';
import { getQuestionDraftKeys } from '@/redux/mistakesSlice';
import { savePageSettings } from '@/redux/questionFileThunks';
import { DEFAULT_PAGE_SETTINGS } from '@/types/page';
import type { Photo } from '@/types/photo';
import { AppError } from '@/utils/errors';
import { navigateBack } from '@/utils/navigation';

import type { QuestionProps } from './QuestionRoute';

function measurePhoto(uri: string): Promise<Photo> {
  return new Promise((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => reject(new AppError('unreadable_image', `Cannot read the size of the image at ${uri}`)),
    );
  });
}

/** Changes the crop and the clean-up settings of a saved question's photo. */
export default function QuestionPhotoEditor({
  question: { id, photoPath, pageSettings },
}: QuestionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const uri = useServices().fileStore.getUri(photoPath ?? '');
  const photoQuery = useAsyncValue(useCallback(() => measurePhoto(uri), [uri]));
  const { draft, updateDraft, resetDraft } = useDraft(
    getQuestionDraftKeys(id).photo,
    pageSettings ?? DEFAULT_PAGE_SETTINGS,
  );
  const [isCropping, setIsCropping] = useState(false);
  const photo = photoQuery.value;

  async function handleSave() {
    await dispatch(savePageSettings({ id, uri, pageSettings: draft })).unwrap();
    resetDraft();
    navigateBack();
  }

  if (photo && isCropping) {
    return (
      <Screen
        title={t('mistakes.editor.crop')}
        isScrollable={false}
        onBack={() => setIsCropping(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsCropping(false)} />}
      >
        <View style={[layout.fill, layout.screenContent]}>
          <CropEditor photo={photo} crop={draft.crop} onChange={(crop) => updateDraft({ crop })} />
        </View>
      </Screen>
    );
  }

  const footer = photo && (
    <View style={layout.row}>
      <Button
        label={t('mistakes.editor.crop')}
        icon="crop"
        variant="secondary"
        onPress={() => setIsCropping(true)}
        style={layout.fill}
      />
      <Button label={t('common.save')} onPress={handleSave} style={layout.fill} />
    </View>
  );
  return (
    <Screen title={t('mistakes.detail.cleanUp')} footer={footer}>
      {photo ? (
        <PageCleanupEditor photo={photo} settings={draft} onChange={updateDraft} />
      ) : (
        <QueryStatus query={photoQuery} />
      )}
    </Screen>
  );
}
