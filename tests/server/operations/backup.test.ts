import { execFileSync } from 'node:child_process';

import { ApiSession, readBody } from '@railhead/dev-support/api-session';
import { dropDatabase, runQuery } from '@railhead/dev-support/databases';
import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '../../support/test-database.ts';
import { issueTestOrder, uploadTestSeal } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';
import {
  createRecords,
  createStaffedLine,
  TEST_IMAGE,
} from '../access/access-scenario.ts';

const server = await startTestServer();
afterAll(() => server.stop());
await uploadTestSeal(server);
const staffedLine = await createStaffedLine(server);
const { ids, train } = await createRecords(server, staffedLine);
// The orders carry the first seal, which is then no longer the current one.
await uploadTestSeal(server, TEST_IMAGE);
const { dispatcher, admin } = staffedLine.sessions;
const approvedPlan = await dispatcher.getJson(`/plans/${ids.workSite}`);

const restoredUrl = await restoreDump(server.databaseUrl);
afterAll(() => dropDatabase(restoredUrl));
const restoredServer = await startTestServer({ DATABASE_URL: restoredUrl });
afterAll(() => restoredServer.stop());

/** Runs the commands of docs/deployment.md, and returns the URL of the new database. */
async function restoreDump(sourceUrl) {
  const targetUrl = await createTestDatabase();
  const dump = execFileSync('pg_dump', ['--format=custom', sourceUrl]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${targetUrl}`],
    { input: dump }
  );
  return targetUrl;
}

async function readContent({ url }, session, path) {
  const { http } = new ApiSession(url, session);
  return readBody(await http.get(path, { responseType: 'arraybuffer' }));
}

test.each([
  ['the orders and their receipts', dispatcher, '/orders'],
  [
    'an order document with its earlier seal',
    dispatcher,
    `/orders/${approvedPlan.orderId}/document`,
  ],
  ['a photo', dispatcher, `/hazards/${ids.hazard}/photos/${ids.photo}`],
  ['the current seal', admin, '/seal'],
  ['the fixes', dispatcher, `/trains/${ids.train}/fixes`],
])('a restored dump has %s, byte for byte', async (_name, session, path) => {
  expect(await readContent(restoredServer, session, path)).toEqual(
    await readContent(server, session, path)
  );
});

test('order numbers continue after a restore', async () => {
  const restoredDispatcher = new ApiSession(restoredServer.url, dispatcher);
  const order = await issueTestOrder({ dispatcher: restoredDispatcher, train });
  expect(order.number).toBe('20270108-003');
});

test('orders are still immutable after a restore', async () => {
  await expect(
    runQuery(restoredUrl, "UPDATE dispatch_order SET text = ''")
  ).rejects.toThrow('immutable');
});
