export { type Clock, SystemClock } from './core/clock/clock.ts';
export { runCommand } from './core/config/run-command.ts';
export { ConfigError, loadConfig } from './core/config/server-config.ts';
export type { Mailer, MailMessage } from './core/mail/mailer.ts';
export { createApp } from './create-app.ts';
export { createAdmin } from './features/accounts/create-admin.ts';
