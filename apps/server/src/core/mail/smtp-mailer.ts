import { createTransport } from 'nodemailer';

import type { ServerConfig } from '../config/server-config.ts';
import type { Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(config: ServerConfig): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: config.MAIL_FROM });
    },
  };
}
