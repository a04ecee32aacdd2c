import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import {
  createTestCrew,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import {
  confirmTestOrder,
  issueTestOrder,
  uploadTestSeal,
} from '../../support/test-orders.ts';
import { approveTestPlan } from '../../support/test-plans.ts';

const server = setUpTestServer();
let scenario;
beforeAll(() => uploadTestSeal(server));
beforeEach(async () => {
  scenario = await createTestLineWithTrain(server);
});

function openScreen(location) {
  return launchApp(server, scenario.dispatcher, { location });
}

function openCompose(parameters = {}) {
  return openScreen(
    `/order/new?${new URLSearchParams({ trainIds: scenario.train.id, ...parameters })}`
  );
}

describe('Order Compose', () => {
  test('requires a train', async () => {
    await openCompose({ trainIds: '' });
    await pressButton('Send');
    expect(
      await screen.findByText('Choose at least one train.')
    ).toBeOnTheScreen();
  });

  test('refuses a template with an unfilled placeholder', async () => {
    await openCompose();
    await pressButton('Stop');
    await pressButton('Send');
    expect(
      await screen.findByText('Fill in [chainage] before sending.')
    ).toBeOnTheScreen();
  });

  test('fills a template with the limits of the linked zone', async () => {
    const { zone } = await reportTestHazard(scenario.dispatcher, { km: 10 });
    await openCompose({ zoneId: zone.id });
    await pressButton('Line closed');
    expect(screen.getByLabelText('Order text')).toHaveDisplayValue(
      /between K9\+800 and K10\+200/
    );
  });

  test('appends a template to typed text', async () => {
    await openCompose();
    await enterText('Order text', 'Rockfall.');
    await pressButton('Stop');
    expect(screen.getByLabelText('Order text')).toHaveDisplayValue(
      /^Rockfall\. Stop before/
    );
  });

  test('issues one order when a lost response is retried', async () => {
    const app = await openCompose();
    await enterText('Order text', 'Proceed.');
    app.link.dropResponses();
    await pressButton('Send');
    await screen.findByText(/No reply from the server/);
    app.link.restoreLink();
    await pressButton('Send');
    await screen.findByText('Not delivered');
    expect((await scenario.dispatcher.getJson('/orders')).items).toHaveLength(
      1
    );
  });

  test('authorises entry to the linked work site', async () => {
    const crew = await createTestCrew(server, scenario.line);
    const plan = await approveTestPlan({ ...scenario, crew });
    await openCompose({ planId: plan.id });
    await enterText('Order text', 'Enter at walking pace.');
    await pressControl('checkbox', 'Authorise entry to this work site');
    await pressButton('Send');
    expect(
      await screen.findByText('Authorises entry K12+000–K13+000')
    ).toBeOnTheScreen();
  });

  test.each([
    [['Enter work site'], true],
    [['Enter work site', 'Stop'], false],
  ])(
    'after the wordings %j, the entry authorisation is %s',
    async (wordings, checked) => {
      const crew = await createTestCrew(server, scenario.line);
      const plan = await approveTestPlan({ ...scenario, crew });
      await openCompose({ planId: plan.id });
      for (const wording of wordings) await pressButton(wording);
      expect(
        screen.getByRole('checkbox', {
          name: 'Authorise entry to this work site',
          checked,
        })
      ).toBeOnTheScreen();
    }
  );
});

describe('Order Status', () => {
  test('calls the driver of an overdue order', async () => {
    await scenario.driver.http.put('/me/contact', { contactPhone: '555 0100' });
    const { id } = await issueTestOrder(scenario);
    await server.advanceTime(120_000);
    const { adapters } = await openScreen(`/order/${id}`);
    await pressButton(/^Call driver/);
    expect(adapters.system.dialledNumbers).toEqual(['555 0100']);
  });

  test('issues a correction', async () => {
    const { id } = await issueTestOrder(scenario);
    await openScreen(`/order/${id}`);
    await pressButton('Issue correction');
    await enterText('Order text', 'Proceed.');
    await pressButton('Send');
    await screen.findByText('Order 20270108-002');
    expect(screen.getByText('Replaces 20270108-001')).toBeOnTheScreen();
  });

  test('names the order that replaced this one', async () => {
    const { id } = await issueTestOrder(scenario);
    await issueTestOrder(scenario, { supersedesOrderId: id });
    await openScreen(`/order/${id}`);
    expect(
      await screen.findByText('Replaced by 20270108-002')
    ).toBeOnTheScreen();
  });

  test('shows a confirmation as it arrives', async () => {
    const order = await issueTestOrder(scenario);
    await openScreen(`/order/${order.id}`);
    await screen.findByText('Not confirmed');
    await confirmTestOrder(scenario, order);
    expect(await screen.findByText('Test driver')).toBeOnTheScreen();
  });

  test('counts the time of an overdue order from its issue', async () => {
    const { id } = await issueTestOrder(scenario);
    await server.advanceTime(160_000);
    await openScreen(`/order/${id}`);
    expect(
      await screen.findByText('Unconfirmed for 2 min 40 s')
    ).toBeOnTheScreen();
  });
});

test('the register lists only the orders that match the search', async () => {
  await issueTestOrder(scenario, { text: 'Rockfall ahead.' });
  await issueTestOrder(scenario, { text: 'Proceed.' });
  await openScreen('/orders');
  await screen.findByText('Proceed.');
  await enterText('Number, text or recipient', 'rockfall');
  await waitFor(() => expect(screen.queryByText('Proceed.')).toBeNull());
  expect(await screen.findByText('Rockfall ahead.')).toBeOnTheScreen();
});
