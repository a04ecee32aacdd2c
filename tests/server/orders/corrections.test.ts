import { once } from 'node:events';

import { afterAll, describe, expect, test } from 'vitest';

import {
  createFixReading,
  createTestCrew,
  createTestLineWithTrain,
  createTestTrain,
  getSnapshot,
} from '../../support/test-line.ts';
import {
  confirmTestOrder,
  issueTestOrder,
  uploadTestSeal,
} from '../../support/test-orders.ts';
import { approveTestPlan, submitTestPlan } from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
await uploadTestSeal(server);

function correctOrder({ dispatcher }, orderId) {
  return dispatcher.postJson('/orders', {
    trainIds: [],
    text: 'Corrected text.',
    supersedesOrderId: orderId,
  });
}

async function createPlanScenario() {
  const scenario = await createTestLineWithTrain(server);
  const crew = await createTestCrew(server, scenario.line);
  return {
    ...scenario,
    crew,
    plan: await approveTestPlan({ ...scenario, crew }),
  };
}

describe('a correction of a running order', () => {
  test('goes to every recipient of the original', async () => {
    const scenario = await createTestLineWithTrain(server);
    const { train } = await createTestTrain(server, scenario.line, '57003');
    const original = await issueTestOrder(scenario);
    const correction = await issueTestOrder(
      { ...scenario, train },
      { supersedesOrderId: original.id }
    );
    expect(correction.receipts).toMatchObject([
      { trainCode: '57001' },
      { trainCode: '57003' },
    ]);
  });

  test('tells the terminal that the original is replaced', async () => {
    const scenario = await createTestLineWithTrain(server);
    const original = await issueTestOrder(scenario);
    const change = once(await scenario.driver.connectSocket(), 'order:changed');
    const { number } = await correctOrder(scenario, original.id);
    expect(await change).toMatchObject([
      { order: { id: original.id, replacedBy: { number } } },
    ]);
  });

  test('is the only open order of a terminal that connects late', async () => {
    const scenario = await createTestLineWithTrain(server);
    const original = await issueTestOrder(scenario);
    const { id } = await correctOrder(scenario, original.id);
    const snapshot = await getSnapshot(scenario.driver);
    expect(snapshot.orders).toMatchObject([{ id }]);
  });

  test('is refused when the original is already replaced', async () => {
    const scenario = await createTestLineWithTrain(server);
    const original = await issueTestOrder(scenario);
    await correctOrder(scenario, original.id);
    await expect(correctOrder(scenario, original.id)).rejects.toThrow(
      'order_replaced'
    );
  });

  test('is refused for an order of another line', async () => {
    const original = await issueTestOrder(
      await createTestLineWithTrain(server)
    );
    await expect(
      correctOrder(await createTestLineWithTrain(server), original.id)
    ).rejects.toThrow('returned 404');
  });
});

describe('a correction of a construction order', () => {
  test('goes to the unit with the plan of the original', async () => {
    const scenario = await createPlanScenario();
    const { id } = await correctOrder(scenario, scenario.plan.orderId);
    expect(await scenario.crew.getJson(`/orders/${id}`)).toMatchObject({
      kind: 'construction',
      planId: scenario.plan.id,
    });
  });

  test('is voided when the plan is cancelled', async () => {
    const { dispatcher, plan } = await createPlanScenario();
    const { id } = await correctOrder({ dispatcher }, plan.orderId);
    await dispatcher.postJson(`/plans/${plan.id}/cancel`);
    expect((await dispatcher.getJson(`/orders/${id}`)).voidedAt).not.toBeNull();
  });

  test('is refused once the order is void', async () => {
    const { dispatcher, plan } = await createPlanScenario();
    await dispatcher.postJson(`/plans/${plan.id}/cancel`);
    await expect(correctOrder({ dispatcher }, plan.orderId)).rejects.toThrow(
      'order_voided'
    );
  });
});

describe('an entry authorisation', () => {
  async function createAuthorisationScenario(overrides = {}) {
    const scenario = await createPlanScenario();
    const order = await issueTestOrder(scenario, {
      planId: scenario.plan.id,
      authorisesEntry: true,
      ...overrides,
    });
    return { ...scenario, order };
  }

  async function readAuthorisedTrainIds({ dispatcher, line }) {
    const { workSites } = await getSnapshot(dispatcher);
    return workSites[0].authorisedTrainIds;
  }

  test('does not apply to an order that is only delivered', async () => {
    const scenario = await createAuthorisationScenario();
    await confirmTestOrder(scenario, scenario.order, { status: 'delivered' });
    expect(await readAuthorisedTrainIds(scenario)).toEqual([]);
  });

  test('applies once the driver confirms', async () => {
    const scenario = await createAuthorisationScenario();
    await confirmTestOrder(scenario, scenario.order);
    expect(await readAuthorisedTrainIds(scenario)).toEqual([scenario.train.id]);
  });

  test('is not implied by a link to the plan', async () => {
    const scenario = await createAuthorisationScenario({
      authorisesEntry: undefined,
    });
    await confirmTestOrder(scenario, scenario.order);
    expect(await readAuthorisedTrainIds(scenario)).toEqual([]);
  });

  test('ends with a correction', async () => {
    const scenario = await createAuthorisationScenario();
    await confirmTestOrder(scenario, scenario.order);
    await correctOrder(scenario, scenario.order.id);
    expect(await readAuthorisedTrainIds(scenario)).toEqual([]);
  });

  test('raises an alarm when it ends while the train is inside', async () => {
    const scenario = await createAuthorisationScenario();
    const { crew, dispatcher, driver, line, plan, train } = scenario;
    await crew.postJson(`/work-sites/${plan.id}/check-in`, { headcount: 9 });
    await confirmTestOrder(scenario, scenario.order);
    await driver.postJson('/fixes', {
      trainId: train.id,
      fixes: [createFixReading(line, 12.5, server.getNowMs())],
    });
    expect((await dispatcher.getJson('/alarms')).items).toEqual([]);

    await correctOrder(scenario, scenario.order.id);

    expect((await dispatcher.getJson('/alarms')).items).toMatchObject([
      { kind: 'work_site_entry' },
    ]);
  });

  test.each([
    ['confirmation', (scenario) => confirmTestOrder(scenario, scenario.order)],
    ['correction', (scenario) => correctOrder(scenario, scenario.order.id)],
  ])(
    'publishes line:changed to the crew on %s',
    async (_description, changeOrder) => {
      const scenario = await createAuthorisationScenario();
      const change = once(await scenario.crew.connectSocket(), 'line:changed');
      await changeOrder(scenario);
      expect(await change).toEqual([{ revision: expect.any(Number) }]);
    }
  );

  test('is refused for a plan that is not approved', async () => {
    const scenario = await createPlanScenario();
    const { id: planId } = await submitTestPlan(scenario.crew);
    await expect(
      issueTestOrder(scenario, { planId, authorisesEntry: true })
    ).rejects.toThrow('returned 422');
  });
});
