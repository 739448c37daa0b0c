import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import ContentCredit from '@/components/Study/ContentCredit';
import PreviewFooter from '@/components/Study/PreviewFooter';
import type { SectionProps } from '@/components/Study/SectionedScreen';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import FormGroup from '@/components/ui/FormGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import TextField from '@/components/ui/TextField';
import { layout } from '@/components/ui/theme';
import { useDraft } from '@/hooks/useDraft';
import { buildGlossaryStrip } from '@/stripBuilders/study/buildJapaneseStrips';
import { DIRECTIONS, prepareIndex, type Direction } from '@/study/japanese/glossaryLookup';
import {
  detectDirection,
  MAX_TRANSLATION_LENGTH,
  translateText,
} from '@/study/japanese/translateText';

import { formatTranslation } from './formatTranslation';
import GlossaryList from './GlossaryList';

const EXAMPLE_TEXTS = ['图书馆', 'Where is the station?', '寿司を食べました'];

/** `hanDirection` applies to text whose script does not show its language. */
const INITIAL_DRAFT: { text: string; hanDirection: Direction } = {
  text: '',
  hanDirection: 'toJapanese',
};

export default function TranslationSection({ title, sectionControl }: SectionProps) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraft('translation', INITIAL_DRAFT);
  const text = useDeferredValue(draft.text.trim());
  const isTooLong = text.length > MAX_TRANSLATION_LENGTH;
  const detectedDirection = detectDirection(text);
  const direction = detectedDirection ?? draft.hanDirection;
  const lines = useMemo(
    () => (text === '' || isTooLong ? [] : formatTranslation(translateText(text, direction), t)),
    [text, isTooLong, direction, t],
  );
  const document = lines.length > 0 ? buildGlossaryStrip(lines, { title: text }) : null;

  useEffect(() => {
    // One task per index, so that input is handled between them.
    const timeoutIds = DIRECTIONS.map((value) => setTimeout(() => prepareIndex(value)));
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, []);

  return (
    <Screen
      title={title}
      footer={
        <PreviewFooter
          title={t('japanese.translationTitle')}
          sourceType="japanese"
          document={document}
        />
      }
    >
      {sectionControl}
      <Card>
        <TextField
          label={t('japanese.sourceText')}
          hint={t('japanese.glossaryHint')}
          error={isTooLong ? t('study.tooLong', { maxLength: MAX_TRANSLATION_LENGTH }) : undefined}
          value={draft.text}
          onChangeText={(typedText) => updateDraft({ text: typedText })}
          autoCapitalize="none"
          multiline
        />
        {detectedDirection === null && (
          <SegmentedControl
            label={t('japanese.direction')}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`japanese.directions.${value}`),
            }))}
            value={direction}
            onChange={(hanDirection) => updateDraft({ hanDirection })}
            columnCount={2}
          />
        )}
        {text === '' && (
          <FormGroup label={t('japanese.examples')}>
            <View style={layout.wrappingRow}>
              {EXAMPLE_TEXTS.map((example) => (
                <Chip
                  key={example}
                  role="button"
                  label={example}
                  onPress={() => updateDraft({ ...INITIAL_DRAFT, text: example })}
                />
              ))}
            </View>
          </FormGroup>
        )}
      </Card>
      {lines.length > 0 && <GlossaryList lines={lines} />}
      <LiveStrip document={document} emptyMessage={t('japanese.emptyStrip')} />
      <ContentCredit text={t('japanese.credit')} />
    </Screen>
  );
}
