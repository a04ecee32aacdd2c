import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import {
  createTestCrew,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import { issueTestOrder, uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const BROWSER_REQUEST = { headers: { Accept: 'text/html,*/*;q=0.8' } };

const server = await startTestServer();
afterAll(() => server.stop());
await uploadTestSeal(server);
const scenario = await createTestLineWithTrain(server);
const { dispatcher } = scenario;
const crew = await createTestCrew(server, scenario.line);

function readDocument(orderId) {
  return dispatcher.getJson(`/orders/${orderId}/document`);
}

async function getVerificationPath(session, orderId) {
  const { verificationUrl } = await session.getJson(
    `/orders/${orderId}/document`
  );
  return `/order-verifications/${verificationUrl.split('/').at(-1)}`;
}

async function requestVerification(orderId, options = {}) {
  return server.http.get(
    await getVerificationPath(dispatcher, orderId),
    options
  );
}

test('a document retains its seal after a new upload', async () => {
  const order = await issueTestOrder(scenario);
  const { seal } = await server.admin.getJson('/seal');
  const blueImage = sharp({
    create: { width: 2, height: 2, channels: 3, background: 'blue' },
  });
  await uploadTestSeal(server, await blueImage.png().toBuffer());
  expect((await readDocument(order.id)).sealImageUri).toBe(seal.imageUri);
});

test('the verification address is a random token under PUBLIC_URL', async () => {
  const order = await issueTestOrder(scenario);
  expect((await readDocument(order.id)).verificationUrl).toMatch(
    /^http:\/\/localhost\/api\/order-verifications\/[\w-]{24}$/
  );
});

test('a verification reveals only the number, issue time and validity', async () => {
  const { id, number, issuedAt } = await issueTestOrder(scenario);
  expect((await requestVerification(id)).data).toEqual({
    number,
    issuedAt,
    valid: true,
    status: 'valid',
  });
});

test('a browser receives a page with the issue time of the line', async () => {
  const order = await issueTestOrder(scenario);
  const response = await requestVerification(order.id, BROWSER_REQUEST);
  expect(response.headers['content-type']).toContain('text/html');
  expect(response.data).toContain('8 Jan 2027, 09:00 (UTC+08:00)');
});

test('a verification is never cached', async () => {
  const order = await issueTestOrder(scenario);
  expect((await requestVerification(order.id)).headers['cache-control']).toBe(
    'no-store'
  );
});

test.each(['unknown', '%00'])(
  'the token %s gets a not-found page',
  async (token) => {
    expect(
      await server.http.get(`/order-verifications/${token}`, BROWSER_REQUEST)
    ).toMatchObject({
      status: 404,
      data: expect.stringContaining('No order matches this code'),
    });
  }
);

test('a corrected order verifies as replaced', async () => {
  const order = await issueTestOrder(scenario);
  await issueTestOrder(scenario, { supersedesOrderId: order.id });
  expect((await requestVerification(order.id)).data).toMatchObject({
    valid: false,
    status: 'replaced',
  });
});

test('the order of a cancelled plan verifies as void', async () => {
  const plan = await approveTestPlan({ dispatcher, crew });
  await dispatcher.postJson(`/plans/${plan.id}/cancel`);
  expect((await requestVerification(plan.orderId)).data).toMatchObject({
    valid: false,
    status: 'void',
  });
});

test('a construction order verifies as expired after its plan ends', async () => {
  const isolatedServer = await startIsolatedServer();
  await uploadTestSeal(isolatedServer);
  const testLine = await createTestLineWithCrew(isolatedServer);
  const plan = await approveTestPlan(testLine);
  await isolatedServer.advanceTime(
    Date.parse(plan.endAt) - isolatedServer.getNowMs()
  );
  const path = await getVerificationPath(testLine.dispatcher, plan.orderId);
  expect((await isolatedServer.http.get(path)).data).toMatchObject({
    valid: false,
    status: 'expired',
  });
});
