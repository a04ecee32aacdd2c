import { onTestFinished } from 'vitest';

import { startTestServer } from './test-server.ts';

/** Starts a server for one test whose settings or changes would affect the others. */
export async function startIsolatedServer(settings) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.stop());
  return server;
}
