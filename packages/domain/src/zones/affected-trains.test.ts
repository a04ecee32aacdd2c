import { expect, test } from 'vitest';

import { isTrainAffected } from './affected-trains.ts';

const ZONE = { fromKm: 9.8, toKm: 10.2, track: 'down' };

function createTrain(
  km,
  { track = 'both', status = 'live', lastSpeedKmh = 40 } = {}
) {
  return {
    fromKm: km,
    toKm: km,
    track,
    status,
    position: { direction: 'up', reversing: false, lastSpeedKmh },
  };
}

test.each([
  ['approaches', createTrain(2)],
  ['is inside', createTrain(10)],
  ['has stopped past it', createTrain(12, { lastSpeedKmh: 0 })],
  ['went stale past it', createTrain(12, { status: 'stale' })],
])('a zone affects a train that %s', (_name, train) => {
  expect(isTrainAffected(train, ZONE)).toBe(true);
});

test.each([
  ['moves away', createTrain(12)],
  ['approaches on the other track', createTrain(2, { track: 'up' })],
])('a zone does not affect a train that %s', (_name, train) => {
  expect(isTrainAffected(train, ZONE)).toBe(false);
});
