import { afterAll, expect, test } from 'vitest';

import { holdLineLock } from '../support/line-lock.ts';
import { startProductionServer } from '../support/production-server.ts';
import { startServerProcess } from '../support/server-process.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { createHazardInput } from '../support/test-hazard.ts';
import { expectRecovery } from './support/expect-recovery.ts';
import { createMixedLoad } from './support/mixed-load.ts';

const TERMINATION_COUNT = 10;
const UNAVAILABLE = { status: 503, data: { code: 'unavailable' } };

const server = await startProductionServer();
afterAll(() => server.stop());
const databaseLink = await restartWithDatabaseProxy();
afterAll(() => databaseLink.close());
const load = await createMixedLoad(server);
afterAll(() => load.stop());

async function restartWithDatabaseProxy() {
  const url = new URL(server.databaseUrl);
  url.port ||= '5432';
  const link = await startTcpProxy(url.href);
  url.host = new URL(link.url).host;
  await server.serverProcess.stop();
  server.serverProcess = await startServerProcess({
    ...server.settings,
    DATABASE_URL: url.href,
  });
  return link;
}

/** Affects only the database of this test, whose PostgreSQL server may be shared. */
function terminateConnections() {
  return server.runQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'railhead'`
  );
}

test('the site recovers from terminated database connections', async () => {
  await load.runFault(async () => {
    for (let index = 0; index < TERMINATION_COUNT; index++) {
      await load.waitForAcknowledgements(1);
      await terminateConnections();
    }
  });
  await expectRecovery(load);
});

test('a stalled database yields 503, and the site recovers', async () => {
  await load.runFault(async () => {
    await load.waitForAcknowledgements(1);
    databaseLink.stallLink();
    expect(await server.admin.http.get('/health')).toMatchObject(UNAVAILABLE);
    databaseLink.restoreLink();
  });
  await expectRecovery(load);
});

test('a line lock that is not released yields 503, and the site recovers', async () => {
  const releaseLock = await holdLineLock(server, load.line.id);
  await load.runFault(async () => {
    expect(
      await load.inspector.session.http.post('/hazards', createHazardInput())
    ).toMatchObject(UNAVAILABLE);
    await releaseLock();
  });
  await expectRecovery(load);
});
