export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export abstract class Mailer {
  /** Rejects unless the mail server accepted `message`. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
