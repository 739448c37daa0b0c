import nodemailer from 'nodemailer';

export interface SignInMessage {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendSignInCode(message: SignInMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 7_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode({ email, code, lifetimeMinutes }) {
      await transport.sendMail({
        from,
        to: email,
        subject: 'Slipwise sign-in code / 登录验证码',
        text: [
          `Your Slipwise sign-in code is ${code}`,
          `It works once and expires in ${lifetimeMinutes} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
          '',
          `你的 Slipwise 登录验证码是 ${code}`,
          `${lifetimeMinutes} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
        ].join('\n'),
        textEncoding: 'quoted-printable',
      });
    },
  };
}
