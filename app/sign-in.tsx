import { useState } from 'react';

import CodeStep from '@/components/SignInScreen/CodeStep';
import EmailStep from '@/components/SignInScreen/EmailStep';
import { useCodeRequest } from '@/components/SignInScreen/useCodeRequest';

export default function SignInRoute() {
  const [step, setStep] = useState<'email' | 'code'>('email');
  const { email, resendDelaySeconds, requestCode, clearRequest } = useCodeRequest();

  async function handleEmailSubmit(submittedEmail: string) {
    await requestCode(submittedEmail);
    setStep('code');
  }

  if (step === 'email') return <EmailStep initialEmail={email} onSubmit={handleEmailSubmit} />;
  return (
    <CodeStep
      email={email}
      resendDelaySeconds={resendDelaySeconds}
      onResend={() => requestCode(email)}
      onCodeUsed={clearRequest}
      onBack={() => setStep('email')}
    />
  );
}
