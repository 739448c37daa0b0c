import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import TextField from '@/components/ui/TextField';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { getErrorMessage } from '@/utils/errors';

import { parseEmail } from './credentials';

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export default function EmailStep({ initialEmail, onSubmit }: EmailStepProps) {
  const { t } = useTranslation();
  const [emailText, setEmailText] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string>();

  const { runAction: handleSubmit, isRunning } = useAsyncAction(async () => {
    const email = parseEmail(emailText);
    if (email === null) setErrorMessage(t('account.invalidEmail'));
    else await onSubmit(email).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  });

  function handleChangeText(text: string) {
    setEmailText(text);
    setErrorMessage(undefined);
  }

  return (
    <Screen
      title={t('common.signIn')}
      footer={<Button label={t('account.sendCode')} isBusy={isRunning} onPress={handleSubmit} />}
    >
      <Card>
        <ListRow
          icon="email-outline"
          tone="coral"
          title={t('account.emailTitle')}
          subtitle={t('account.emailMessage')}
        />
        <TextField
          label={t('account.email')}
          placeholder="name@example.com"
          value={emailText}
          error={errorMessage}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          autoFocus
        />
      </Card>
      <Notice icon="cellphone-lock" tone="green" message={t('account.privacy')} />
    </Screen>
  );
}
