import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormGroup from '@/components/ui/FormGroup';
import LoadingState from '@/components/ui/LoadingState';
import Notice from '@/components/ui/Notice';
import SegmentedControl from '@/components/ui/SegmentedControl';
import TextField from '@/components/ui/TextField';
import { layout } from '@/components/ui/theme';
import type { RecognitionScript } from '@/services/types';
import { MAX_TEXT_LENGTHS } from '@/stripBuilders/buildTextStrip';
import { getErrorMessage } from '@/utils/errors';
import { showToast } from '@/utils/toast';

import DiscardEditsButton from './DiscardEditsButton';
import { useScanDraft } from './useScanDraft';
import type { ScanText } from './useScanText';

const SCRIPTS: RecognitionScript[] = ['chinese', 'latin', 'japanese'];

export default function ScanTextCard({ text, isRecognizing, error, restartRecognition }: ScanText) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useScanDraft();
  const isEdited = draft.editedText !== null;
  const actionProps = { variant: 'secondary', isCompact: true, style: styles.action } as const;

  async function handleCopy() {
    await setStringAsync(text);
    showToast('success', t('scanner.copied'));
  }

  return (
    <Card>
      <FormGroup label={t('scanner.language')}>
        <SegmentedControl
          label={t('scanner.language')}
          options={SCRIPTS.map((value) => ({ value, label: t(`scanner.scripts.${value}`) }))}
          value={draft.script}
          onChange={(script) => updateDraft({ script })}
        />
      </FormGroup>
      {isRecognizing ? (
        <LoadingState
          message={t('scanner.recognizing')}
          onCancel={() => updateDraft({ editedText: '' })}
        />
      ) : (
        <>
          {Boolean(error) && (
            <Notice
              tone="coral"
              icon="alert-circle-outline"
              message={getErrorMessage(error)}
              action={{ label: t('common.retry'), onPress: restartRecognition }}
            />
          )}
          {!error && !isEdited && text === '' && (
            <Notice icon="text-search" message={t('scanner.noText')} />
          )}
          <TextField
            label={t('scanner.text')}
            multiline
            maxLength={MAX_TEXT_LENGTHS.normal}
            value={text}
            onChangeText={(editedText) => updateDraft({ editedText })}
          />
          <View style={layout.wrappingRow}>
            <Button
              {...actionProps}
              label={t('scanner.copy')}
              icon="content-copy"
              isDisabled={text === ''}
              onPress={handleCopy}
            />
            <DiscardEditsButton
              {...actionProps}
              label={t('scanner.recognizeAgain')}
              icon="text-recognition"
              onPress={restartRecognition}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
