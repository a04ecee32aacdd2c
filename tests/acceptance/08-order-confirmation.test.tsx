import { screen, waitFor, within } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import {
  confirmOrderPopup,
  findOrderPopup,
  waitForReceipt,
} from '../support/app/order-actions.ts';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../support/test-line.ts';

const ORDER_TEXT = 'Do not exceed 25 km/h at K12+350.';

const server = setUpTestServer();

test('check 8: the terminal pops up and speaks an order, and Order Status shows its confirmation', async () => {
  const { dispatcher, driver } = await createTestLineWithTrain(server);
  await launchApp(server, dispatcher, { location: '/orders' });
  await pressButton('New order');
  await pressControl('checkbox', '57001');
  await enterText('Order text', ORDER_TEXT);
  await pressButton('Send');
  await screen.findByText('Not delivered');
  const {
    items: [order],
  } = await dispatcher.getJson('/orders');
  await screen.unmount();

  const terminal = await launchApp(server, driver);
  expect(
    within(await findOrderPopup(order)).getByText(ORDER_TEXT)
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(terminal.adapters.speech.spokenTexts).toContain(
      'Dispatch order 1. Do not exceed 25 kilometres per hour at kilometre 12 plus 350.'
    )
  );
  await waitForReceipt(dispatcher, order, { status: 'delivered' });
  await confirmOrderPopup(terminal, order);
  await waitForReceipt(dispatcher, order, { status: 'confirmed' });
  await screen.unmount();

  await launchApp(server, dispatcher, { location: `/order/${order.id}` });
  expect(await screen.findByText('09:00:01')).toBeOnTheScreen();
  expect(screen.getAllByText('Confirmed')).toHaveLength(2);
});
