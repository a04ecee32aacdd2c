import { toIsoInstant } from '@railhead/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitGpsReading } from '../../support/app/emit-gps-reading.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import {
  confirmOrderPopup,
  findOrderPopup,
  readReceipt,
  waitForReceipt,
} from '../../support/app/order-actions.ts';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { confirmTestOrder, issueTestOrder } from '../../support/test-orders.ts';

const CONFIRMATION_TIMEOUT_MS = 120_000;

const server = setUpTestServer();

/** A terminal on its Orders tab, with one delivered order in the pop-up. */
async function launchWithOrder() {
  const scenario = await createTestLineWithTrain(server);
  const app = await launchApp(server, scenario.driver, { location: '/orders' });
  const order = await issueTestOrder(scenario);
  await waitForReceipt(scenario.dispatcher, order, { status: 'delivered' });
  await findOrderPopup(order);
  return {
    ...scenario,
    app,
    order,
    spokenTexts: app.adapters.speech.spokenTexts,
  };
}

async function restartOffline(app) {
  app.goOffline();
  await app.restartApp('/orders');
  await screen.findByText(/^Offline/, { includeHiddenElements: true });
}

test('an order that cannot be stored pops up but is not reported as delivered', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  const app = await launchApp(server, scenario.driver, {
    location: '/orders',
    prepareAdapters: ({ fileStorage }) => {
      fileStorage.writeItem = () =>
        Promise.reject(new Error('Storage is full'));
    },
  });
  await findOrderPopup(order);
  await app.advanceTime(10_000);
  expect((await readReceipt(scenario.dispatcher, order)).status).toBe('sent');
});

test('a second order waits unspoken behind the first', async () => {
  const scenario = await launchWithOrder();
  await issueTestOrder(scenario, { text: 'Proceed.' });
  await screen.findByText('1 of 2');
  expect(await findOrderPopup(scenario.order)).toBeOnTheScreen();
  expect(scenario.spokenTexts).toHaveLength(1);
});

test('a double tap does not confirm the next order', async () => {
  const scenario = await launchWithOrder();
  const nextOrder = await issueTestOrder(scenario, { text: 'Proceed.' });
  await screen.findByText('1 of 2');

  await confirmOrderPopup(scenario.app, scenario.order);
  await fireEvent.press(
    screen.getByRole('button', { name: 'Confirm receipt' })
  );

  await waitForReceipt(scenario.dispatcher, scenario.order, {
    status: 'confirmed',
  });
  expect(await findOrderPopup(nextOrder)).toBeOnTheScreen();
});

test('"Read again" speaks the order again', async () => {
  const { spokenTexts } = await launchWithOrder();
  await pressButton('Read again');
  await waitFor(() => expect(spokenTexts).toHaveLength(2));
});

test('an order is repeated every 2 minutes without a connection', async () => {
  const { app, spokenTexts } = await launchWithOrder();
  app.goOffline();
  await app.advanceTime(CONFIRMATION_TIMEOUT_MS);
  await app.advanceTime(CONFIRMATION_TIMEOUT_MS);
  expect(
    spokenTexts.filter((text) => text.startsWith('Dispatch order'))
  ).toHaveLength(3);
});

test('a confirmed order is not repeated', async () => {
  const { app, order, spokenTexts } = await launchWithOrder();
  await confirmOrderPopup(app, order);
  await app.advanceTime(CONFIRMATION_TIMEOUT_MS);
  expect(
    spokenTexts.filter((text) => text.startsWith('Dispatch order'))
  ).toHaveLength(1);
});

test('a correction takes over the pop-up from its original', async () => {
  const scenario = await launchWithOrder();
  await findOrderPopup(
    await issueTestOrder(scenario, {
      text: 'Proceed.',
      supersedesOrderId: scenario.order.id,
    })
  );
  await waitFor(() =>
    expect(scenario.spokenTexts.at(-1)).toBe(
      'Dispatch order 2. Correction. This replaces order 1. Proceed.'
    )
  );
});

test('a stored order that was replaced while the app was closed is not announced', async () => {
  const { app, order, spokenTexts, ...scenario } = await launchWithOrder();
  app.goOffline();
  const correction = await issueTestOrder(scenario, {
    supersedesOrderId: order.id,
  });
  app.link.restoreLink();
  await app.restartApp('/orders');
  await findOrderPopup(correction);
  expect(
    spokenTexts.filter((text) => text.startsWith('Dispatch order 1.'))
  ).toHaveLength(1);
});

test('an order issued while offline pops up after the reconnect', async () => {
  const scenario = await createTestLineWithTrain(server);
  const app = await launchApp(server, scenario.driver, { location: '/orders' });
  await screen.findByText('No orders');
  app.goOffline();
  const order = await issueTestOrder(scenario);
  await app.goOnline();
  expect(await findOrderPopup(order)).toBeOnTheScreen();
});

test('an unconfirmed order pops up after an offline restart', async () => {
  const { app, order } = await launchWithOrder();
  await restartOffline(app);
  expect(await findOrderPopup(order)).toBeOnTheScreen();
});

test('an order with a sent confirmation does not pop up after an offline restart', async () => {
  const { app, order } = await launchWithOrder();
  await confirmOrderPopup(app, order);
  await screen.findByText('Confirmed');
  await restartOffline(app);
  expect(screen.queryByText('Confirm receipt')).toBeNull();
});

test('an offline confirmation is shown as not sent', async () => {
  const { app, order } = await launchWithOrder();
  app.goOffline();
  await confirmOrderPopup(app, order);
  expect(
    await screen.findByText('Confirmation not sent yet')
  ).toBeOnTheScreen();
});

test('an offline confirmation survives a restart and retains the time of the tap', async () => {
  const { app, order, dispatcher } = await launchWithOrder();
  app.goOffline();
  await confirmOrderPopup(app, order);
  const confirmedAt = toIsoInstant(server.getNowMs());
  await restartOffline(app);
  await app.advanceTime(30_000);
  await app.goOnline();
  await waitForReceipt(dispatcher, order, { status: 'confirmed', confirmedAt });
});

test('an order that arrives in the background raises a notification', async () => {
  const { app, ...scenario } = await launchWithOrder();
  await act(() => app.adapters.system.emitForeground(false));
  const { number } = await issueTestOrder(scenario, { text: 'Proceed.' });
  await waitFor(() =>
    expect(app.adapters.notifier.notifications).toEqual([
      { title: `Dispatch order ${number}`, body: 'Proceed.' },
    ])
  );
});

test('a past order is readable after an offline restart', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario);
  await confirmTestOrder(scenario, order);
  const app = await launchApp(server, scenario.driver, { location: '/orders' });
  await screen.findByText(order.text);
  await restartOffline(app);
  await pressButton(new RegExp(order.number));
  expect(
    await screen.findByText('Issued by Test dispatcher')
  ).toBeOnTheScreen();
});

test('a zone alarm interrupts the speech of an order', async () => {
  const { app, dispatcher, line } = await launchWithOrder();
  const { speech } = app.adapters;
  await emitGpsReading(app, line, 10);
  speech.speakText = jest.fn(() => new Promise(() => {}));
  await pressButton('Read again');

  await reportTestHazard(dispatcher, { km: 10 });

  await waitFor(() =>
    expect(speech.speakText).toHaveBeenLastCalledWith(
      expect.stringMatching(/protection zone/i)
    )
  );
});

test('a zone alarm is exposed to screen readers above an order', async () => {
  const { app, dispatcher, line } = await launchWithOrder();
  await emitGpsReading(app, line, 10);
  await reportTestHazard(dispatcher, { km: 10 });
  expect(await screen.findByText(/protection zone/i)).toBeVisible();
});

test('the terminal reads its last order aloud on request', async () => {
  const scenario = await createTestLineWithTrain(server);
  await confirmTestOrder(scenario, await issueTestOrder(scenario));
  await confirmTestOrder(
    scenario,
    await issueTestOrder(scenario, { text: 'Proceed.' })
  );
  const { adapters } = await launchApp(server, scenario.driver);
  await pressButton('Read aloud');
  await waitFor(() =>
    expect(adapters.speech.spokenTexts).toContain('Dispatch order 2. Proceed.')
  );
});

test('offline, the pop-up says that a correction may be missing', async () => {
  const { app } = await launchWithOrder();
  app.goOffline();
  expect(
    await screen.findByText(/A correction may not have arrived/)
  ).toBeOnTheScreen();
});
