import { EventEmitter } from 'node:events';

import { expect, test, vi } from 'vitest';

import { FakeClock } from '../../../../tests/support/fake-clock.ts';
import { recordEvents } from '../../../../tests/support/record-events.ts';
import { replayEvents } from './replay-events.ts';

function startReplay(eventName) {
  const socket = new EventEmitter();
  const clock = new FakeClock();
  const payloads = recordEvents(socket, eventName);
  replayEvents(socket, clock);
  return { socket, clock, payloads };
}

test.each(['zone:changed', 'order:new'])('a new client receives %s', (name) => {
  expect(startReplay(name).payloads).toHaveLength(1);
});

test('a position follows each second', async () => {
  const { clock, payloads } = startReplay('position');

  await clock.advanceTime(1000);
  await clock.advanceTime(1000);

  expect(payloads).toHaveLength(2);
});

test('a fix is acknowledged', () => {
  const acknowledge = vi.fn();

  startReplay('position').socket.emit('fix', {}, acknowledge);

  expect(acknowledge).toHaveBeenCalledWith({ ok: true, accepted: true });
});

test('the receipt follows delivery and confirmation', () => {
  const { socket, payloads } = startReplay('order:status');

  socket.emit('order:delivered');
  socket.emit('order:confirm');

  expect(payloads.map(({ receipt }) => receipt.status)).toEqual([
    'delivered',
    'confirmed',
  ]);
});

test('an unconfirmed order becomes overdue once', async () => {
  const { clock, payloads } = startReplay('order:overdue');

  await clock.advanceTime(120_000);
  await clock.advanceTime(1000);

  expect(payloads).toHaveLength(1);
});
