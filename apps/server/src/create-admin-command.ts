import { emailSchema } from '@railhead/contracts';

import { runCommand } from './core/config/run-command.ts';
import { ConfigError, loadDatabaseUrl } from './core/config/server-config.ts';
import { createAdmin } from './features/accounts/create-admin.ts';

await runCommand(async () => {
  const email = emailSchema.safeParse(process.argv[2]);
  if (!email.success)
    throw new ConfigError('Usage: npm run create-admin -- <email>');
  await createAdmin(loadDatabaseUrl(process.env), email.data);
  console.log(`${email.data} is an administrator and can sign in.`);
});
