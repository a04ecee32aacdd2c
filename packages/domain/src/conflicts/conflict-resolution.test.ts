import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTrip, parseTimeMs } from '../running-plans/trip.fixtures.ts';
import { findClearingDelayMinutes } from './conflict-resolution.ts';
import {
  findPlannedConflicts,
  listConflictPlans,
} from './planned-conflicts.ts';

const TRIP = createTrip([
  [0, null, '08:00'],
  [10, '08:20'],
]);
const OPPOSING_TRIP = createTrip(
  [
    [10, null, '08:00'],
    [0, '08:20'],
  ],
  { trainId: '57003' }
);

function createSite(start, end) {
  return {
    id: 'site',
    fromKm: 4,
    toKm: 6,
    track: 'both',
    startMs: parseTimeMs(start),
    endMs: parseTimeMs(end),
  };
}

function findDelay(otherTrips, workSites = []) {
  return findClearingDelayMinutes(
    TRIP,
    { trips: [TRIP, ...otherTrips], workSites },
    'UTC'
  );
}

function generateTrip(trainId, { runsUp, startMinute, sectionMinutes }) {
  const chainages = runsUp ? [0, 7, 20] : [20, 7, 0];
  const rows = chainages.map((km, index) => [
    km,
    `08:${startMinute + index * sectionMinutes}`,
  ]);
  return createTrip(rows, { trainId });
}

test('a trip without a timed conflict needs no delay', () => {
  expect(findDelay([])).toBe(0);
});

test('a trip waits for the opposing train to arrive', () => {
  expect(findDelay([OPPOSING_TRIP])).toBe(20);
});

test('the delay also clears a conflict that a smaller delay would create', () => {
  expect(findDelay([OPPOSING_TRIP], [createSite('08:25', '09:00')])).toBe(52);
});

test('there is no resolution when the site lasts into the next day', () => {
  expect(findDelay([], [createSite('07:00', '24:08')])).toBeNull();
});

test('there is no resolution that passes the next trip of the same train', () => {
  const returnTrip = createTrip([
    [10, null, '09:00'],
    [0, '09:20'],
  ]);
  expect(findDelay([returnTrip], [createSite('07:00', '08:49')])).toBeNull();
});

test('the delay is the first minute that a search of every minute finds clear', () => {
  const runArbitrary = fc.record({
    runsUp: fc.boolean(),
    startMinute: fc.nat(60),
    sectionMinutes: fc.integer({ min: 3, max: 30 }),
  });
  fc.assert(
    fc.property(
      runArbitrary,
      fc.array(runArbitrary, { maxLength: 5 }),
      (run, otherRuns) => {
        const otherTrips = otherRuns.map((otherRun, index) =>
          generateTrip(`other-${index}`, otherRun)
        );
        const workSites = [createSite('08:40', '09:10')];
        const expected = range(200).find((delayMinutes) => {
          const trip = generateTrip('57001', {
            ...run,
            startMinute: run.startMinute + delayMinutes,
          });
          const conflicts = findPlannedConflicts({
            trips: [trip, ...otherTrips],
            workSites,
            zones: [],
          });
          return !conflicts.flatMap(listConflictPlans).includes(trip.plan);
        });
        expect(
          findClearingDelayMinutes(
            generateTrip('57001', run),
            { trips: otherTrips, workSites },
            'UTC'
          )
        ).toBe(expected);
      }
    )
  );
});
