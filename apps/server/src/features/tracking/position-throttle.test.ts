import type { TrainPosition } from '@railhead/domain';
import { expect, test, vi } from 'vitest';

import { PositionThrottle } from './position-throttle.ts';

vi.useFakeTimers();

function createThrottle(maxPositionCount: number) {
  const events: string[][] = [];
  const throttle = new PositionThrottle(
    { intervalMs: 100, maxPositionCount },
    (positions) =>
      events.push(positions.map(({ trainId, km }) => `${trainId}@${km}`))
  );
  const addPosition = (trainId: string, km: number) =>
    throttle.addPositions([{ trainId, km } as TrainPosition]);
  return { throttle, events, addPosition };
}

test('an idle throttle emits at once', () => {
  const { events, addPosition } = createThrottle(Infinity);
  addPosition('A', 1);
  expect(events).toEqual([['A@1']]);
});

test('only the newest waiting position of a train is emitted', () => {
  const { events, addPosition } = createThrottle(Infinity);
  for (const km of [1, 2, 3]) addPosition('A', km);
  vi.advanceTimersByTime(100);
  expect(events).toEqual([['A@1'], ['A@3']]);
});

test('a train over the cap is emitted before trains that were already served', () => {
  const { events, addPosition } = createThrottle(1);
  for (const trainId of ['A', 'B', 'C']) addPosition(trainId, 1);
  vi.advanceTimersByTime(100);
  addPosition('B', 2);
  vi.advanceTimersByTime(200);
  expect(events.flat()).toEqual(['A@1', 'B@1', 'C@1', 'B@2']);
});

test('a discarded position is not emitted', () => {
  const { throttle, events, addPosition } = createThrottle(Infinity);
  for (const km of [1, 2]) addPosition('A', km);
  throttle.discardPosition('A');
  vi.advanceTimersByTime(100);
  expect(events).toEqual([['A@1']]);
});
