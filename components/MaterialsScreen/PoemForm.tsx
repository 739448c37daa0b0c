import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import TextField from '@/components/ui/TextField';
import { useAppDispatch } from '@/hooks/redux';
import { useDraft } from '@/hooks/useDraft';
import { addMaterial } from '@/redux/materialsSlice';

const INITIAL_DRAFT = { title: '', author: '', text: '' };
const MAX_NAME_LENGTH = 100;

export default function PoemForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { draft, updateDraft, resetDraft } = useDraft('poem', INITIAL_DRAFT);

  async function handleSave() {
    const poem = {
      title: draft.title.trim(),
      author: draft.author.trim(),
      text: draft.text.trim(),
    };
    await dispatch(addMaterial({ kind: 'poem', ...poem })).unwrap();
    resetDraft();
    onSaved();
  }

  return (
    <>
      <TextField
        label={t('materials.poems.title')}
        value={draft.title}
        onChangeText={(title) => updateDraft({ title })}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        label={t('materials.poems.author')}
        value={draft.author}
        onChangeText={(author) => updateDraft({ author })}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        label={t('materials.poems.text')}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        multiline
      />
      <Button label={t('common.save')} isDisabled={draft.text.trim() === ''} onPress={handleSave} />
    </>
  );
}
