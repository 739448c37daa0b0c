import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import Chip from '@/components/ui/Chip';
import TextField from '@/components/ui/TextField';
import { layout } from '@/components/ui/theme';
import { listTags } from '@/db/wrongQuestions';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';
import { applySuggestion, formatTags, parseTags, suggestTags } from '@/study/tags';

const MAX_TEXT_LENGTH = 200;

interface TagsFieldProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

/** Tags as comma-separated text, with the notebook's other tags as suggestions. */
export default function TagsField({ tags, onChange }: TagsFieldProps) {
  const { t } = useTranslation();
  const { value: knownTags = [] } = useNotebookQuery(listTags);
  const [typedText, setTypedText] = useState('');
  // The text stays as it was typed until the parent passes different tags.
  const text = formatTags(parseTags(typedText)) === formatTags(tags) ? typedText : formatTags(tags);
  const suggestions = suggestTags(text, knownTags);

  function handleChangeText(newText: string) {
    setTypedText(newText);
    onChange(parseTags(newText));
  }

  return (
    <View style={layout.column}>
      <TextField
        label={t('mistakes.tags')}
        placeholder={t('mistakes.tagsPlaceholder')}
        value={text}
        onChangeText={handleChangeText}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.row}
        >
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              role="button"
              label={tag}
              accessibilityLabel={t('mistakes.addTag', { tag })}
              trailingIcon="plus"
              onPress={() => handleChangeText(applySuggestion(text, tag))}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
