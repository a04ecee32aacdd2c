import { expect, test } from 'vitest';

import { getOrderValidity } from './order-validity.ts';

const period = {
  startAt: '2027-01-08T08:00:00.000Z',
  endAt: '2027-01-08T10:00:00.000Z',
};
const END_MS = Date.parse(period.endAt);
const order = { voidedAt: null, replacedBy: null, period };

test('an order is valid until its period ends', () => {
  expect(getOrderValidity(order, END_MS - 1)).toBe('valid');
});

test('an order expires at the end of its period', () => {
  expect(getOrderValidity(order, END_MS)).toBe('expired');
});

test('an order without a period does not expire', () => {
  expect(getOrderValidity({ ...order, period: null }, END_MS)).toBe('valid');
});

test('a correction takes precedence over expiry', () => {
  expect(getOrderValidity({ ...order, replacedBy: {} }, END_MS)).toBe(
    'replaced'
  );
});

test('voiding takes precedence over a correction', () => {
  const voidedOrder = { ...order, replacedBy: {}, voidedAt: period.startAt };
  expect(getOrderValidity(voidedOrder, END_MS)).toBe('void');
});
