import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './user-actions.ts';

const CONFIRMATION_DELAY_MS = 1000;

export function findOrderPopup(order) {
  return screen.findByLabelText(`Dispatch order ${order.number}`);
}

/** Waits for the pop-up of `order`, confirms it, and waits until it has closed. */
export async function confirmOrderPopup(app, order) {
  const popup = await findOrderPopup(order);
  await app.advanceTime(CONFIRMATION_DELAY_MS);
  await pressButton('Confirm receipt');
  await waitFor(() => expect(popup).not.toBeOnTheScreen());
}

export async function readReceipt(dispatcher, order) {
  return (await dispatcher.getJson(`/orders/${order.id}`)).receipts[0];
}

export function waitForReceipt(dispatcher, order, expected) {
  return waitFor(async () =>
    expect(await readReceipt(dispatcher, order)).toMatchObject(expected)
  );
}
