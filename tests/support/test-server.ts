import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import {
  createHttpClient,
  extractSignInCode,
  signInByCode,
} from '@railhead/dev-support/api-session';
import { dropDatabase, runQuery } from '@railhead/dev-support/databases';

import { TEST_START_MS } from './fake-clock.ts';
import { createTestDatabase } from './test-database.ts';

// Relative to the repository root, because Jest has no `import.meta.dirname`.
const ENTRY_PATH = 'tests/support/test-server-entry.ts';
const ADMIN_EMAIL = 'admin@example.com';

const DEFAULT_SETTINGS = {
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'railhead@example.com',
  PUBLIC_URL: 'http://localhost',
  LOG_LEVEL: 'error',
  SIGN_IN_RATE_LIMIT_PER_MINUTE: '100000',
  FIX_RATE_LIMIT_PER_SECOND: '100000',
  REDIS_URL: '',
  // Differs from the zone of the test line, to expose any use of local time.
  TZ: 'America/Los_Angeles',
};

async function readReply(child, id) {
  for await (const [reply] of on(child, 'message', { close: ['exit'] })) {
    if (reply.id === id) return reply.result;
  }
  throw new Error(`Test server exited with code ${child.exitCode}`);
}

function sendCommand(child, name, argument) {
  const id = randomUUID();
  child.send({ id, name, argument });
  return readReply(child, id);
}

/**
 * Starts the built server in its own process, on a new database with one
 * administrator. Its clock stands at `TEST_START_MS` until `advanceTime`.
 */
export async function startTestServer(settings = {}) {
  const databaseUrl = await createTestDatabase();
  const child = fork(ENTRY_PATH, [ADMIN_EMAIL], {
    env: {
      ...process.env,
      ...DEFAULT_SETTINGS,
      DATABASE_URL: databaseUrl,
      ...settings,
    },
    execArgv: [],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const logChunks = [];
  child.stdout.on('data', (chunk) => logChunks.push(chunk));
  if (!settings.LOG_LEVEL) child.stdout.pipe(process.stderr);

  const url = await readReply(child, 'ready').catch(async (error) => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  const readSignInCode = async (email) =>
    extractSignInCode((await sendCommand(child, 'readMail', email)).text);
  const signIn = (email) => signInByCode(url, email, readSignInCode);
  let nowMs = TEST_START_MS;

  return {
    url,
    databaseUrl,
    /** Sends requests without a token. */
    http: createHttpClient(url),
    admin: await signIn(ADMIN_EMAIL),
    signIn,
    readSignInCode,
    readLog: () => Buffer.concat(logChunks).toString(),
    runQuery: (sql, parameters) => runQuery(databaseUrl, sql, parameters),
    getNowMs: () => nowMs,
    /** Resolves after the scheduled tasks that became due have finished. */
    async advanceTime(durationMs) {
      nowMs += durationMs;
      await sendCommand(child, 'advanceTime', durationMs);
    },
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
      await dropDatabase(databaseUrl);
    },
  };
}
