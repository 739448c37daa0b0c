import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import SegmentedControl from '@/components/ui/SegmentedControl';
import TextField from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import {
  buildTextStrip,
  FIXED_LENGTH_RANGE_MM,
  MAX_TEXT_LENGTHS,
  TEXT_MODES,
} from '@/stripBuilders/buildTextStrip';

import LegibilityNotice from './LegibilityNotice';
import { INITIAL_TEXT_DRAFT, parseLengthMm } from './textDraft';
import TextStyleControls from './TextStyleControls';

const MAX_TITLE_LENGTH = 40;

function getJobTitle(text: string): string {
  const [firstLine] = text.trim().split('\n');
  return Array.from(firstLine).slice(0, MAX_TITLE_LENGTH).join('');
}

export default function TextPrintScreen() {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const params = useLocalSearchParams<{ mode?: string }>();
  const mode = TEXT_MODES.find((value) => value === params.mode) ?? 'normal';
  const { draft, updateDraft } = useDraft('textPrint', INITIAL_TEXT_DRAFT);

  const lengthMm = mode === 'fixedLength' ? parseLengthMm(draft.lengthText) : 0;
  const maxLength = MAX_TEXT_LENGTHS[mode];
  const isTooLong = draft.text.length > maxLength;
  const options = useMemo(
    () =>
      lengthMm === null || isTooLong || draft.text.trim() === ''
        ? null
        : { ...draft, mode, lengthMm },
    [draft, mode, lengthMm, isTooLong],
  );
  const document = useMemo(() => options && buildTextStrip(options), [options]);

  function handlePreview() {
    if (document)
      openPreview({ title: getJobTitle(draft.text), sourceType: 'text', documents: [document] });
  }

  return (
    <Screen
      title={t('textPrint.title')}
      footer={
        <Button
          label={t('common.preview')}
          icon="printer-eye"
          isDisabled={!document}
          onPress={handlePreview}
        />
      }
    >
      <SegmentedControl
        label={t('textPrint.mode')}
        options={TEXT_MODES.map((value) => ({ value, label: t(`textPrint.modes.${value}`) }))}
        value={mode}
        onChange={(value) => router.setParams({ mode: value })}
        columnCount={3}
      />
      <Card>
        <TextField
          label={t('textPrint.text')}
          placeholder={t('textPrint.placeholder')}
          multiline
          value={draft.text}
          error={
            isTooLong ? t('textPrint.tooLong', { maxLength, length: draft.text.length }) : undefined
          }
          onChangeText={(text) => updateDraft({ text })}
        />
        {mode === 'fixedLength' && (
          <TextField
            label={t('textPrint.length')}
            inputMode="numeric"
            selectTextOnFocus
            value={draft.lengthText}
            error={
              lengthMm === null ? t('textPrint.invalidLength', FIXED_LENGTH_RANGE_MM) : undefined
            }
            onChangeText={(lengthText) => updateDraft({ lengthText })}
          />
        )}
        <TextStyleControls mode={mode} draft={draft} onChange={updateDraft} />
      </Card>
      {options?.mode === 'fixedLength' && (
        <LegibilityNotice
          options={options}
          onLengthChange={(value) => updateDraft({ lengthText: String(value) })}
        />
      )}
      <LiveStrip
        document={document}
        isSideways={mode === 'banner' || mode === 'fixedLength'}
        emptyMessage={t(`textPrint.modeHints.${mode}`)}
      />
    </Screen>
  );
}
