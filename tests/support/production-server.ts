import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { signInByCode } from '@railhead/dev-support/api-session';
import { dropDatabase, runQuery } from '@railhead/dev-support/databases';

import { findFreePort } from './free-port.ts';
import { startMailServer } from './mail-server.ts';
import { startServerProcess } from './server-process.ts';
import { createTestDatabase } from './test-database.ts';

const ADMIN_EMAIL = 'admin@example.com';

/** Installs the production build: real clock, real SMTP, a new database and `create-admin`. */
export async function startProductionServer(overrides: NodeJS.ProcessEnv = {}) {
  const databaseUrl = await createTestDatabase();
  const mailServer = await startMailServer();
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'railhead@example.com',
    PUBLIC_URL: `http://localhost:${port}`,
    HOST: '127.0.0.1',
    PORT: String(port),
    REDIS_URL: '',
    SIGN_IN_RATE_LIMIT_PER_MINUTE: '100000',
    ...overrides,
  };
  const [serverProcess] = await Promise.all([
    startServerProcess(settings),
    promisify(execFile)('npm', ['run', 'create-admin', '--', ADMIN_EMAIL], {
      env: { ...process.env, ...settings },
    }),
  ]);
  const signIn = (email: string) =>
    signInByCode(serverProcess.url, email, mailServer.readSignInCode);

  return {
    url: serverProcess.url,
    /** The address for a browser: passkeys need a host name. */
    publicUrl: settings.PUBLIC_URL,
    databaseUrl,
    settings,
    serverProcess,
    mailServer,
    admin: await signIn(ADMIN_EMAIL),
    signIn,
    readSignInCode: mailServer.readSignInCode,
    runQuery: (sql: string, parameters?: unknown[]) =>
      runQuery(databaseUrl, sql, parameters),
    async stop() {
      await this.serverProcess.stop();
      await mailServer.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export type ProductionServer = Awaited<
  ReturnType<typeof startProductionServer>
>;
