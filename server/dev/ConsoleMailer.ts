import type { Mailer, SignInMessage } from '../src/mailer.js';

/** Prints sign-in codes instead of sending them. */
export class ConsoleMailer implements Mailer {
  readonly latestCodeByEmail = new Map<string, string>();

  constructor(private readonly printLine: (line: string) => void = console.log) {}

  sendSignInCode({ email, code }: SignInMessage): Promise<void> {
    this.latestCodeByEmail.set(email, code);
    this.printLine(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  }
}
