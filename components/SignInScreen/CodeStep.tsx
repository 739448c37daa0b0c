import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Screen from '@/components/Screen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import { colors, layout } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useAppDispatch } from '@/hooks/redux';
import { signIn } from '@/redux/accountSlice';
import { getErrorMessage } from '@/utils/errors';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

import CodeInput from './CodeInput';
import { CODE_LENGTH, parseCode } from './credentials';

interface CodeStepProps {
  email: string;
  resendDelaySeconds: number;
  onResend: () => Promise<void>;
  onCodeUsed: () => void;
  onBack: () => void;
}

export default function CodeStep({
  email,
  resendDelaySeconds,
  onResend,
  onCodeUsed,
  onBack,
}: CodeStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const { runAction: submitCode, isRunning } = useAsyncAction(async (submittedCode: string) => {
    const result = await dispatch(signIn({ email, code: submittedCode }));
    if (signIn.rejected.match(result)) {
      setErrorMessage(getErrorMessage(result.error));
      return;
    }
    showToast('success', t('account.signedIn'));
    navigateBack();
    onCodeUsed();
  });

  function handleChangeText(text: string) {
    const parsedCode = parseCode(text);
    if (parsedCode === code) return;
    setCode(parsedCode);
    setErrorMessage(undefined);
    if (parsedCode.length === CODE_LENGTH) submitCode(parsedCode);
  }

  async function handleResend() {
    await onResend();
    handleChangeText('');
    showToast('success', t('account.codeResent'));
  }

  return (
    <Screen
      title={t('common.signIn')}
      onBack={onBack}
      footer={
        <Button
          label={t('account.verify')}
          isBusy={isRunning}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card>
        <ListRow
          icon="email-check-outline"
          title={t('account.codeTitle')}
          subtitle={t('account.codeMessage', { email })}
        />
        <CodeInput
          code={code}
          isInvalid={errorMessage !== undefined}
          onChangeText={handleChangeText}
        />
        {errorMessage !== undefined && (
          <AppText role="alert" variant="secondary" color={colors.actionText}>
            {errorMessage}
          </AppText>
        )}
        <View style={[layout.wrappingRow, styles.actions]}>
          <Button
            label={t('account.pasteCode')}
            icon="content-paste"
            variant="text"
            isCompact
            onPress={() => getStringAsync().then(handleChangeText)}
          />
          <Button
            label={
              resendDelaySeconds > 0
                ? t('account.resendIn', { seconds: resendDelaySeconds })
                : t('account.resend')
            }
            variant="text"
            isCompact
            isDisabled={resendDelaySeconds > 0}
            onPress={handleResend}
          />
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between' },
});
