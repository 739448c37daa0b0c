import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import TextField from '@/components/ui/TextField';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { extractEmoji } from '@/journal/stickers';
import { addMaterial, findMaterial } from '@/redux/materialsSlice';

const MAX_TEXT_LENGTH = 100;

export default function StickerForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const materials = useAppSelector((state) => state.materials.items);
  const [text, setText] = useState('');
  const stickers = extractEmoji(text).map((emoji) => ({ kind: 'emoji', text: emoji }) as const);

  async function handleSave() {
    for (const sticker of stickers) {
      if (!findMaterial(materials, sticker)) await dispatch(addMaterial(sticker)).unwrap();
    }
    onSaved();
  }

  return (
    <>
      <TextField
        label={t('materials.stickers.emoji')}
        hint={t('materials.stickers.emojiHint')}
        error={
          text !== '' && stickers.length === 0 ? t('materials.stickers.emojiRequired') : undefined
        }
        value={text}
        onChangeText={setText}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
      />
      <Button label={t('common.save')} isDisabled={stickers.length === 0} onPress={handleSave} />
    </>
  );
}
