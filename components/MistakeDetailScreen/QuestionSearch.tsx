import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { QuestionMatch } from '@/api/bankApi';
import MatchResults from '@/components/Match/MatchResults';
import QuestionText from '@/components/Mistake/QuestionText';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import SectionHeader from '@/components/ui/SectionHeader';
import TextField from '@/components/ui/TextField';
import { useAppDispatch } from '@/hooks/redux';
import { applyMatch } from '@/redux/questionFileThunks';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

import type { QuestionProps } from './QuestionRoute';

/** Repeats the bank search for a saved question, and replaces its clean copy with a match. */
export default function QuestionSearch({ question }: QuestionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(question.text);
  const [isEditing, setIsEditing] = useState(question.text === '');
  const [selectedMatch, setSelectedMatch] = useState<QuestionMatch | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasTypedAnswer = question.answerText !== null && question.answerFormat === 'plain';

  function handleEdit() {
    setSelectedMatch(null);
    setIsEditing(true);
  }

  function handleSearch() {
    Keyboard.dismiss();
    setIsEditing(false);
  }

  async function handleApply() {
    if (!selectedMatch) return;
    await dispatch(applyMatch({ id: question.id, match: selectedMatch })).unwrap();
    showToast('success', t('mistakes.editor.saved'));
    navigateBack();
  }

  const footer = isEditing ? (
    <Button
      label={t('mistakes.search.submit')}
      icon="magnify"
      isDisabled={text.trim() === ''}
      onPress={handleSearch}
    />
  ) : (
    <Button
      label={t('mistakes.search.useMatch')}
      isDisabled={!selectedMatch}
      onPress={hasTypedAnswer ? () => setIsConfirming(true) : handleApply}
    />
  );

  return (
    <Screen title={t('mistakes.detail.searchAgain')} footer={footer}>
      <Card>
        {isEditing ? (
          <TextField
            label={t('mistakes.search.text')}
            value={text}
            onChangeText={setText}
            multiline
            autoFocus
          />
        ) : (
          <QuestionText text={text} format={question.textFormat} numberOfLines={4} />
        )}
      </Card>
      {!isEditing && (
        <>
          <SectionHeader title={t('mistakes.search.matches')}>
            <Button
              label={t('mistakes.search.editText')}
              variant="text"
              isCompact
              onPress={handleEdit}
            />
          </SectionHeader>
          <MatchResults
            query={{ q: text, grade: question.grade }}
            selectedMatch={selectedMatch}
            onSelect={setSelectedMatch}
          />
        </>
      )}
      <ConfirmSheet
        title={t('mistakes.search.replaceTitle')}
        message={t('mistakes.search.replaceMessage')}
        confirmLabel={t('mistakes.search.useMatch')}
        isVisible={isConfirming}
        onConfirm={handleApply}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
