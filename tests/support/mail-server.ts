import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { extractSignInCode } from '@railhead/dev-support/api-session';
import { SMTPServer } from 'smtp-server';

import { findFreePort } from './free-port.ts';

/** A loopback SMTP server that retains the newest message for each recipient. */
export async function startMailServer(fixedPort?: number) {
  const newestMails = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMail) {
      const mailText = await readText(stream);
      for (const { address } of envelope.rcptTo)
        newestMails.set(address, mailText);
      acceptMail();
    },
  });
  const port = fixedPort ?? (await findFreePort());
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${port}`,
    readSignInCode: (email: string) =>
      extractSignInCode(newestMails.get(email) ?? ''),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
