import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createTestCrew,
  createTestLine,
  getSnapshot,
} from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createPlanInput,
  createTestLineWithCrew,
  submitTestPlan,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const CONTACT = 'Li Wei +86 138 0000 0000';

const server = await startTestServer({ LOG_LEVEL: 'debug' });
await uploadTestSeal(server);
afterAll(() => server.stop());

test("a unit cannot read another unit's plan, order or work site", async () => {
  const testLine = await createTestLineWithCrew(server);
  const plan = await approveTestPlan(testLine);
  const otherCrew = await createTestCrew(server, testLine.line);
  const responses = await Promise.all(
    [
      `/plans/${plan.id}`,
      `/orders/${plan.orderId}`,
      `/work-sites/${plan.id}`,
    ].map((path) => otherCrew.http.get(path))
  );
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await otherCrew.getJson('/plans')).items).toEqual([]);
});

test("a unit's snapshot omits the work sites of other units", async () => {
  const testLine = await createTestLineWithCrew(server);
  await approveTestPlan(testLine);
  const otherCrew = await createTestCrew(server, testLine.line);
  const snapshot = await getSnapshot(otherCrew);
  expect(snapshot.workSites).toEqual([]);
});

test('a unit receives only the changes of its own work sites', async () => {
  const testLine = await createTestLineWithCrew(server);
  const crew = await createTestCrew(server, testLine.line);
  const events = recordEvents(await crew.connectSocket(), 'work-site:changed');
  await approveTestPlan(testLine);
  const { id } = await approveTestPlan({ ...testLine, crew });
  await expect.poll(() => events).toMatchObject([{ workSite: { id } }]);
});

test("a unit cannot change another unit's plan", async () => {
  const { line, crew } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew, { status: 'draft' });
  const { http } = await createTestCrew(server, line);
  expect((await http.patch(`/plans/${id}`, { headcount: 1 })).status).toBe(404);
  expect((await http.post(`/plans/${id}/cancel`)).status).toBe(404);
});

test('a dispatcher cannot approve a plan of another line', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew);
  const { dispatcher } = await createTestLine(server);
  expect((await dispatcher.http.post(`/plans/${id}/approve`)).status).toBe(404);
});

test('a dispatcher cannot read a draft, cancelled or not', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const draft = await submitTestPlan(crew, { status: 'draft' });
  const cancelledDraft = await submitTestPlan(crew, { status: 'draft' });
  await crew.postJson(`/plans/${cancelledDraft.id}/cancel`);
  expect((await dispatcher.http.get(`/plans/${draft.id}`)).status).toBe(404);
  expect((await dispatcher.getJson('/plans')).items).toEqual([]);
});

test('the audit entry of a draft has no details', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew, { status: 'draft' });
  expect(
    await server.runQuery(
      'SELECT summary FROM audit_entry WHERE subject_id = $1',
      [id]
    )
  ).toEqual([{ summary: 'Saved a draft plan' }]);
});

test('a dispatcher receives only the id of a submitted plan, and no draft', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const events = recordEvents(await dispatcher.connectSocket(), 'plan:changed');
  await submitTestPlan(crew, { status: 'draft' });
  const { id } = await submitTestPlan(crew, { contact: CONTACT });
  await expect
    .poll(() => events)
    .toEqual([{ revision: expect.any(Number), planId: id }]);
});

test('the contact is in no table but its own, and not in the log', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const config = { headers: { 'Idempotency-Key': 'contact-test' } };
  const { data: plan } = await crew.http.post(
    '/plans',
    createPlanInput({ contact: CONTACT }),
    config
  );
  await dispatcher.http.post(`/plans/${plan.id}/approve`, {}, config);
  const tables = await server.runQuery(
    `SELECT tablename FROM pg_tables WHERE CASE WHEN schemaname = 'public' THEN
       strpos(query_to_xml(format('TABLE %I', tablename), true, true, '')::text, $1) > 0 END`,
    [CONTACT]
  );
  expect(tables).toEqual([{ tablename: 'plan_contact' }]);
  expect(server.readLog()).not.toContain(CONTACT);
});

test('an empty contact removes the stored one', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew, {
    status: 'draft',
    contact: CONTACT,
  });
  await crew.patchJson(`/plans/${id}`, { contact: '' });
  expect((await crew.getJson(`/plans/${id}`)).contact).toBeNull();
});
