// Dev entry point: the real server with a console mailer, demo data and simulated trains.
import { getDevDatabaseUrl } from '@railhead/dev-support/databases';
import {
  createApp,
  loadConfig,
  runCommand,
  SystemClock,
} from '@railhead/server';

import { ConsoleMailer } from './console-mailer.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { openDemoSessions } from './demo-sessions.ts';
import { API_PORT } from './ports.ts';
import { prepareDatabase } from './prepare-database.ts';
import { addSignInCodeRoutes } from './sign-in-code-routes.ts';
import { startSimulator } from './simulator/start-simulator.ts';

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const serverUrl = `http://localhost:${API_PORT}`;
  const config = loadConfig({
    PUBLIC_URL: serverUrl,
    LOG_LEVEL: 'warn',
    // Required settings that `ConsoleMailer` does not read.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'railhead@railhead.test',
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  await prepareDatabase(databaseUrl);

  const mailer = new ConsoleMailer();
  const app = await createApp(config, { clock: new SystemClock(), mailer });
  addSignInCodeRoutes(app.getHttpAdapter().getInstance(), mailer, databaseUrl);
  await app.listen(API_PORT, config.HOST);

  const sessions = await openDemoSessions({ serverUrl, databaseUrl, mailer });
  await seedDemoData(databaseUrl, sessions);
  await startSimulator(sessions);
  console.log(`Dev server is ready at ${serverUrl}/api`);
});
