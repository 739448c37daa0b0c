export default {
  email: 'Email',
  emailTitle: 'Sign in with your email',
  emailMessage: 'We send you a six-digit code. No password needed.',
  invalidEmail: 'Enter an email address like name@example.com.',
  privacy:
    'Signing in opens the question bank and exam papers. Your photos and study records stay on this phone.',
  sendCode: 'Send code',
  code: 'Six-digit code',
  codeTitle: 'Check your inbox',
  codeMessage: 'We sent a code to {{email}}. It works for 10 minutes.',
  pasteCode: 'Paste',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
  codeResent: 'A new code is on its way',
  verify: 'Continue',
  signedIn: 'You are signed in',
};
