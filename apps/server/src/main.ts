import { SystemClock } from './core/clock/clock.ts';
import { runCommand } from './core/config/run-command.ts';
import { ConfigError, loadConfig } from './core/config/server-config.ts';
import { createSmtpMailer } from './core/mail/smtp-mailer.ts';
import { createApp } from './create-app.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const app = await createApp(config, {
    clock: new SystemClock(),
    mailer: createSmtpMailer(config),
  });
  await app.init();
  await app.listen(config.PORT, config.HOST).catch((error: Error) => {
    throw new ConfigError(`Cannot listen on HOST and PORT: ${error.message}.`);
  });
});
