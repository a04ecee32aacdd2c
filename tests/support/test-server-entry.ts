// Server entry point for tests. `startTestServer` forks it and sends commands over IPC.
import { createAdmin, createApp, loadConfig } from '@railhead/server';

import { FakeClock } from './fake-clock.ts';

const clock = new FakeClock();
const newestMails = new Map();
const mailer = {
  sendMail: async (message) => newestMails.set(message.to, message),
};

const config = loadConfig(process.env);
const app = await createApp(config, { clock, mailer });
await createAdmin(config.DATABASE_URL, process.argv[2]);
await app.listen(0, '127.0.0.1');

const commands = {
  advanceTime: (durationMs) => clock.advanceTime(durationMs),
  readMail: (email) => newestMails.get(email),
};

process.on('message', async ({ id, name, argument }) => {
  process.send({ id, result: await commands[name](argument) });
});
process.on('disconnect', () => process.exit());
process.send({ id: 'ready', result: await app.getUrl() });
