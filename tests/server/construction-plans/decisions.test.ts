import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
  submitTestPlan,
  toLineInstant,
  WEEKLY_PLAN_FIELDS,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
await uploadTestSeal(server);
afterAll(() => server.stop());

async function createSubmittedPlan(overrides) {
  const testLine = await createTestLineWithCrew(server);
  const plan = await submitTestPlan(testLine.crew, overrides);
  return { ...testLine, plan, planPath: `/plans/${plan.id}` };
}

test('approval issues a numbered, sealed order to the unit', async () => {
  const { crew, dispatcher, planPath } = await createSubmittedPlan();
  const plan = await dispatcher.postJson(`${planPath}/approve`);
  expect(await crew.getJson(`/orders/${plan.orderId}`)).toMatchObject({
    number: '20270108-001',
    kind: 'construction',
    planId: plan.id,
    sealApplied: true,
    text: expect.stringContaining('between K12+000 and K13+000'),
  });
});

test.each([
  ['approve', 'approved'],
  ['cancel', 'cancelled'],
])('%s needs no request body', async (action, status) => {
  const { dispatcher, planPath } = await createSubmittedPlan();
  expect(
    (await dispatcher.http.post(`${planPath}/${action}`)).data
  ).toMatchObject({ status });
});

test('the order has the amended text', async () => {
  const { dispatcher, planPath } = await createSubmittedPlan();
  const { orderId } = await dispatcher.postJson(`${planPath}/approve`, {
    orderText: 'Post a lookout.',
  });
  expect((await dispatcher.getJson(`/orders/${orderId}`)).text).toBe(
    'Post a lookout.'
  );
});

test('an amended weekly order still states that it is no authority to enter', async () => {
  const { dispatcher, planPath } =
    await createSubmittedPlan(WEEKLY_PLAN_FIELDS);
  const { orderId } = await dispatcher.postJson(`${planPath}/approve`, {
    orderText: 'Approved.',
  });
  expect((await dispatcher.getJson(`/orders/${orderId}`)).text).toContain(
    'not an authority to enter the line'
  );
});

test('approval is refused until a seal is uploaded', async () => {
  const unsealedServer = await startIsolatedServer();
  await expect(
    approveTestPlan(await createTestLineWithCrew(unsealedServer))
  ).rejects.toThrow(/409.*seal/);
});

test('a plan whose end has passed cannot be approved', async () => {
  const { dispatcher, planPath } = await createSubmittedPlan({
    startAt: toLineInstant('08:00'),
    endAt: toLineInstant('09:00'),
  });
  expect(await dispatcher.http.post(`${planPath}/approve`)).toMatchObject({
    status: 409,
    data: { code: 'plan_ended' },
  });
});

test('a draft cannot be approved', async () => {
  const { dispatcher, planPath } = await createSubmittedPlan({
    status: 'draft',
  });
  expect((await dispatcher.http.post(`${planPath}/approve`)).status).toBe(409);
});

test.each([
  ['reject', 'approve'],
  ['cancel', 'approve'],
  ['approve', 'reject'],
  ['cancel', 'cancel'],
])('after %s, %s is refused', async (firstAction, secondAction) => {
  const { dispatcher, planPath } = await createSubmittedPlan();
  const body = { reason: 'Weather' };
  await dispatcher.postJson(`${planPath}/${firstAction}`, body);
  expect(
    (await dispatcher.http.post(`${planPath}/${secondAction}`, body)).status
  ).toBe(409);
});

test('20 concurrent approvals of one plan issue one order', async () => {
  const { dispatcher, planPath } = await createSubmittedPlan();
  const responses = await Promise.all(
    range(20).map(() => dispatcher.http.post(`${planPath}/approve`))
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(19).fill(409),
  ]);
  expect((await dispatcher.getJson('/orders')).items).toHaveLength(1);
});

test('concurrent approvals of 20 plans get 20 consecutive numbers', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const plans = await Promise.all(range(20).map(() => submitTestPlan(crew)));
  await Promise.all(
    plans.map(({ id }) => dispatcher.postJson(`/plans/${id}/approve`))
  );
  const { items } = await dispatcher.getJson('/orders');
  expect(items.map((order) => order.number).sort()).toEqual(
    range(1, 21).map(
      (sequence) => `20270108-${String(sequence).padStart(3, '0')}`
    )
  );
});

test.each([undefined, {}, { reason: '  ' }])(
  'rejection with the body %j is refused',
  async (body) => {
    const { dispatcher, planPath } = await createSubmittedPlan();
    expect(
      (await dispatcher.http.post(`${planPath}/reject`, body)).status
    ).toBe(422);
  }
);

test('a unit cancels its plan before approval', async () => {
  const { crew, planPath } = await createSubmittedPlan();
  expect((await crew.postJson(`${planPath}/cancel`)).status).toBe('cancelled');
});

test('a unit cannot cancel its approved plan', async () => {
  const { crew, dispatcher, planPath } = await createSubmittedPlan();
  await dispatcher.postJson(`${planPath}/approve`);
  expect((await crew.http.post(`${planPath}/cancel`)).status).toBe(403);
});

test('cancelling an approved plan voids its order', async () => {
  const { crew, dispatcher, planPath } = await createSubmittedPlan();
  const { orderId } = await dispatcher.postJson(`${planPath}/approve`);
  await dispatcher.postJson(`${planPath}/cancel`);
  expect((await crew.getJson(`/orders/${orderId}`)).voidedAt).toBe(
    toLineInstant('09:00')
  );
});

test('the cancellation of an approved plan is listed until the unit acknowledges it', async () => {
  const { crew, dispatcher, plan, planPath } = await createSubmittedPlan();
  const listCancellations = async () =>
    (await crew.getJson('/plans/unacknowledged-cancellations')).items;
  await dispatcher.postJson(`${planPath}/approve`);
  await dispatcher.postJson(`${planPath}/cancel`, { reason: 'Storm' });
  expect(await listCancellations()).toMatchObject([
    { id: plan.id, cancelReason: 'Storm' },
  ]);

  await crew.postJson(`${planPath}/acknowledge-cancellation`);
  expect(await listCancellations()).toEqual([]);
});

test('an acknowledgement without a cancellation is refused', async () => {
  const { crew, dispatcher, planPath } = await createSubmittedPlan();
  await dispatcher.postJson(`${planPath}/approve`);
  expect(
    (await crew.http.post(`${planPath}/acknowledge-cancellation`)).status
  ).toBe(409);
});

test("an order issued at 00:30 line time has the line's date", async () => {
  const nightServer = await startIsolatedServer();
  await uploadTestSeal(nightServer);
  // 8 January both in UTC and in the server's zone.
  const issuedAt = toLineInstant('00:30', '2027-01-09');
  await nightServer.advanceTime(Date.parse(issuedAt) - nightServer.getNowMs());
  const testLine = await createTestLineWithCrew(nightServer);
  const { id } = await approveTestPlan(testLine, {
    endAt: toLineInstant('04:00', '2027-01-09'),
  });
  expect((await testLine.crew.getJson(`/plans/${id}`)).orderNumber).toBe(
    '20270109-001'
  );
});
