import { afterAll, expect, test } from 'vitest';

import { getSnapshot } from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import { createPlanInput } from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createRecords, createStaffedLine } from './access-scenario.ts';

const PHONE = '+44 20 7946 0958';

const server = await startTestServer({ LOG_LEVEL: 'debug' });
afterAll(() => server.stop());
await uploadTestSeal(server);

const staffedLine = await createStaffedLine(server);
const { sessions } = staffedLine;
const { dispatcher, driver, unit: crew, inspector } = sessions;

const events = [];
const sockets = await Promise.all(
  Object.values(sessions).map((session) => session.connectSocket())
);
for (const socket of sockets) socket.onAny((...event) => events.push(event));

const headers = { 'Idempotency-Key': 'contact' };
await driver.http.put('/me/contact', { contactPhone: PHONE }, { headers });
await driver.http.put('/me/contact', { contactPhone: `${PHONE} invalid` });
const { data: plan } = await crew.http.post(
  '/plans',
  createPlanInput({ contact: PHONE }),
  { headers }
);
await dispatcher.postJson(`/plans/${plan.id}/approve`);
await createRecords(server, staffedLine);
await server.admin.getJson('/users', { search: driver.user.email });

function expectNoContactData(content) {
  const text = JSON.stringify(content);
  expect(text).not.toContain(PHONE);
  for (const { user } of Object.values(sessions))
    expect(text).not.toContain(user.email.split('@')[0]);
}

test("a dispatcher can look up a driver's phone", async () => {
  expect(await dispatcher.getJson(`/users/${driver.user.id}/contact`)).toEqual({
    contactPhone: PHONE,
  });
});

test('a user can delete their phone', async () => {
  await inspector.http.put('/me/contact', { contactPhone: '112' });
  await inspector.http.put('/me/contact', { contactPhone: null });
  expect(await inspector.getJson('/me/contact')).toEqual({
    contactPhone: null,
  });
});

test('the profile omits the phone', async () => {
  expect(JSON.stringify(await driver.getJson('/me'))).not.toContain(PHONE);
});

test('the log holds no contact data', async () => {
  await server.http.get('/health');
  await expect.poll(server.readLog).toContain('/api/health');
  expectNoContactData(server.readLog());
});

test('socket events hold no contact data', async () => {
  await expect
    .poll(() => events.map(([name]) => name))
    .toContain('alarm:changed');
  expectNoContactData(events);
});

test('the snapshot holds no contact data', async () => {
  expectNoContactData(await getSnapshot(dispatcher));
});

test('audit rows hold no contact data', async () => {
  expectNoContactData(await server.runQuery('SELECT * FROM audit_entry'));
});

test('a phone number is stored only in the contact tables', async () => {
  const tables = await server.runQuery(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1"
  );
  const matchingTables = [];
  for (const { tablename } of tables) {
    const rows = await server.runQuery(`SELECT * FROM "${tablename}"`);
    if (JSON.stringify(rows).includes(PHONE)) matchingTables.push(tablename);
  }
  expect(matchingTables).toEqual(['plan_contact', 'user_contact']);
});
