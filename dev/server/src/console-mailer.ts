import { extractSignInCode } from '@railhead/dev-support/api-session';
import type { Mailer, MailMessage } from '@railhead/server';

/** Prints each sign-in code instead of emailing it. */
export class ConsoleMailer implements Mailer {
  private readonly codesByEmail = new Map<string, string>();

  async sendMail({ to, text }: MailMessage): Promise<void> {
    const code = extractSignInCode(text);
    this.codesByEmail.set(to, code);
    console.log(`Sign-in code for ${to}: ${code}`);
  }

  /** The newest code sent to `email`, or an empty string. */
  getCode(email: string): string {
    return this.codesByEmail.get(email) ?? '';
  }
}
