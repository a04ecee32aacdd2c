import { expect, test } from 'vitest';

import { MS_PER_MINUTE } from '../common/index.ts';
import { createTrip, parseTimeMs } from '../running-plans/trip.fixtures.ts';
import { findTripProgress } from './trip-progress.ts';

const TRIPS = [
  createTrip([
    [0, null, '08:00'],
    [10, '08:20', '08:25'],
    [20, '08:45'],
  ]),
  createTrip([
    [20, null, '09:00'],
    [0, '09:40'],
  ]),
];

function describeProgress(now, position) {
  const { trip, nextStop, delayMs } = findTripProgress(
    TRIPS,
    position,
    parseTimeMs(now)
  );
  return {
    direction: trip.direction,
    nextKm: nextStop.km,
    delayMinutes: delayMs === null ? null : delayMs / MS_PER_MINUTE,
  };
}

test.each([
  ['waiting at its first stop is on time', '07:30', 0, 0, 0],
  ['held at its first stop is late', '08:07', 0, 0, 7],
  ['between stops is compared with the planned line', '08:07', 5, 10, -3],
  ['within its dwell time is on time', '08:23', 10, 20, 0],
  ['still running out when its return is due is late', '09:10', 15, 20, 35],
])('a train %s', (_title, now, km, nextKm, delayMinutes) => {
  expect(describeProgress(now, { km, direction: 'up' })).toEqual({
    direction: 'up',
    nextKm,
    delayMinutes,
  });
});

test('a train at its last stop is shown its next trip', () => {
  expect(describeProgress('08:44', { km: 20, direction: 'up' })).toMatchObject({
    direction: 'down',
    nextKm: 20,
  });
});

test('without a position the delay is unknown', () => {
  expect(describeProgress('08:10', null)).toMatchObject({
    nextKm: 10,
    delayMinutes: null,
  });
});

test('there is no progress after the last trip', () => {
  expect(
    findTripProgress(TRIPS, { km: 0, direction: 'down' }, parseTimeMs('09:41'))
  ).toBeNull();
});
