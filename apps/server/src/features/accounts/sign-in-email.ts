import type { MailMessage } from '../../core/mail/mailer.ts';

export const CODE_LIFETIME_MINUTES = 10;

const INSTRUCTIONS = `Enter it in Railhead within ${CODE_LIFETIME_MINUTES} minutes. It works once.`;
const DISCLAIMER = 'If you did not ask for it, you can ignore this email.';

export function createSignInEmail(to: string, code: string): MailMessage {
  return {
    to,
    subject: 'Your Railhead sign-in code',
    text: `Your sign-in code is ${code}\n\n${INSTRUCTIONS}\n${DISCLAIMER}\n`,
    html: `<div style="font-family:Inter,Arial,sans-serif">
<h1 style="font-size:22px;color:#17793A">Railhead</h1>
<p>Your sign-in code is</p>
<p style="font-size:36px;font-weight:700;letter-spacing:6px">
${code}
</p>
<p>${INSTRUCTIONS}</p>
<p style="color:#5C6169">${DISCLAIMER}</p>
</div>`,
  };
}
