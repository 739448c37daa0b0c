import { useNavigation } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/Screen';
import { useTemplateContext } from '@/components/Template/useTemplateContext';
import Button from '@/components/ui/Button';
import ProgressBar from '@/components/ui/ProgressBar';
import { layout } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import CapturedStrip from '@/components/ViewCapture/CapturedStrip';
import type { SavedTemplate } from '@/db/schema';
import { useDraft } from '@/hooks/useDraft';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { useCapturedDocument } from '@/hooks/useViewCapture';
import { getTemplateDraftKey } from '@/redux/templatesSlice';
import { TEMPLATES } from '@/templates/definitions';
import { buildDisplayedBlocks, getExampleValues } from '@/templates/exampleValues';
import type { FieldKey, FieldValues, TemplateKind } from '@/types/template';
import { showToast } from '@/utils/toast';

import EditorLayout from './EditorLayout';
import FieldControl from './FieldControl';
import ResetButton from './ResetButton';
import SaveButton from './SaveButton';

const BLANK_VALUES: FieldValues = {};
/** Fewer views are captured too quickly for a progress bar to be useful. */
const MIN_PROGRESS_VIEW_COUNT = 6;

interface TemplateEditorScreenProps {
  kind: TemplateKind;
  savedTemplate?: SavedTemplate;
}

/** The editor of every template and everyday print. */
export default function TemplateEditorScreen({ kind, savedTemplate }: TemplateEditorScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPreview = useOpenPreview();
  const context = useTemplateContext();
  const initialValues = savedTemplate?.fields ?? BLANK_VALUES;
  const { draft, updateDraft, resetDraft } = useDraft(
    getTemplateDraftKey(savedTemplate?.id ?? kind),
    initialValues,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const title = savedTemplate?.name ?? t(`tools.names.${kind}`);
  const fields = TEMPLATES[kind].listVisibleFields(draft);
  const errors = TEMPLATES[kind].findErrors(draft, context);
  const invalidField = fields.find(({ key }) => key in errors);
  const examples = getExampleValues(kind, context);
  const blocks = useMemo(() => buildDisplayedBlocks(kind, draft, context), [kind, draft, context]);
  const capture = useCapturedDocument(blocks);
  const viewCount = blocks.filter(({ type }) => type === 'view').length;

  function getFieldErrorMessage(key: FieldKey) {
    const error = errors[key];
    return error && t(`templates.errors.${error.code}`, { limit: error.limit });
  }

  async function handlePreview() {
    if (invalidField) {
      const { key } = invalidField;
      setIsSubmitted(true);
      showToast(
        'error',
        t('templates.fixErrors', {
          label: t(`templates.fields.${key}`),
          message: getFieldErrorMessage(key),
        }),
      );
      return;
    }
    const document = await capture.captureCurrentDocument();
    if (navigation.isFocused())
      openPreview({ title, sourceType: 'template', documents: [document] });
  }

  function handleReset() {
    resetDraft();
    setIsSubmitted(false);
  }

  const preview = useAsyncAction(handlePreview);
  const footer = (
    <>
      {preview.isRunning && viewCount >= MIN_PROGRESS_VIEW_COUNT && (
        <ProgressBar label={t('preview.rendering')} progress={capture.progress} />
      )}
      <View style={layout.row}>
        <SaveButton
          kind={kind}
          values={draft}
          savedTemplate={savedTemplate}
          onDraftSaved={resetDraft}
        />
        <Button
          label={t('common.preview')}
          icon="printer-eye"
          isBusy={preview.isRunning}
          onPress={preview.runAction}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer}>
      <EditorLayout
        strip={<CapturedStrip capture={capture} />}
        isExample={invalidField !== undefined}
      >
        {fields.map((field) => (
          <FieldControl
            key={field.key}
            kind={kind}
            field={field}
            values={draft}
            placeholder={examples[field.key]}
            error={
              isSubmitted || draft[field.key]?.trim() ? getFieldErrorMessage(field.key) : undefined
            }
            onChange={(value) => updateDraft({ [field.key]: value })}
          />
        ))}

        {fields.some(({ key }) => (draft[key] ?? '') !== (initialValues[key] ?? '')) && (
          <ResetButton isSaved={savedTemplate !== undefined} onReset={handleReset} />
        )}
      </EditorLayout>
    </Screen>
  );
}
