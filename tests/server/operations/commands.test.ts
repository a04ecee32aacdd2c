import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';

import {
  dropDatabase,
  replaceDatabaseName,
  runQuery,
} from '@railhead/dev-support/databases';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { findFreePort } from '../../support/free-port.ts';
import { startProductionServer } from '../../support/production-server.ts';
import { startServerProcess } from '../../support/server-process.ts';
import { createTestDatabase } from '../../support/test-database.ts';
import { createTestLine } from '../../support/test-line.ts';

const server = await startProductionServer();
afterAll(() => server.stop());
const missingDatabaseUrl = replaceDatabaseName(
  server.databaseUrl,
  'railhead_test_missing'
);

/** Runs an npm script with the settings of `server`, whose port is in use. */
function runScript(scriptArguments, overrides) {
  const env = { ...process.env, ...server.settings, ...overrides };
  return new Promise((resolve) => {
    execFile(
      'npm',
      ['run', '--silent', ...scriptArguments],
      { env },
      (error, _stdout, stderr) =>
        resolve({
          exitCode: error?.code ?? 0,
          errorLines: stderr.trim().split('\n'),
        })
    );
  });
}

function createExpectedFailure(message) {
  return { exitCode: 1, errorLines: [expect.stringContaining(message)] };
}

test.each([
  ['SMTP_URL is required', { SMTP_URL: '' }],
  ['PUBLIC_URL is invalid', { PUBLIC_URL: 'railhead' }],
  [
    'Cannot connect to PostgreSQL at DATABASE_URL',
    { DATABASE_URL: missingDatabaseUrl },
  ],
  ['Cannot listen on HOST and PORT', {}],
])('npm start stops with the one line "%s"', async (message, overrides) => {
  expect(await runScript(['start'], overrides)).toEqual(
    createExpectedFailure(message)
  );
});

test.each([
  ['Usage: npm run create-admin', 'not-an-address', {}],
  ['DATABASE_URL is required', 'a@example.com', { DATABASE_URL: '' }],
  [
    'Cannot connect to PostgreSQL at DATABASE_URL',
    'a@example.com',
    { DATABASE_URL: missingDatabaseUrl },
  ],
])(
  'create-admin stops with the one line "%s"',
  async (message, email, overrides) => {
    expect(await runScript(['create-admin', email], overrides)).toEqual(
      createExpectedFailure(message)
    );
  }
);

test('create-admin refuses a user who has another role', async () => {
  const { dispatcher } = await createTestLine(server);
  expect(await runScript(['create-admin', dispatcher.user.email])).toEqual(
    createExpectedFailure('already has the role "dispatcher"')
  );
});

test('two instances that start together apply each migration once', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  async function startInstance() {
    const instance = await startServerProcess({
      ...server.settings,
      DATABASE_URL: databaseUrl,
      PORT: String(await findFreePort()),
    });
    onTestFinished(() => instance.stop());
  }

  await Promise.all([startInstance(), startInstance()]);

  const migrationFiles = await readdir('apps/server/src/migrations');
  expect(await runQuery(databaseUrl, 'SELECT FROM migrations')).toHaveLength(
    migrationFiles.length
  );
});
