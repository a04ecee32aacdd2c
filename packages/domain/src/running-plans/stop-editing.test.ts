import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createReturnSchedule,
  prefillStops,
  shiftSchedule,
} from './stop-editing.ts';
import { formatStopTime } from './stop-time.ts';
import { createTrip, FIXTURE_DATE } from './trip.fixtures.ts';

const STATIONS = [0, 10, 20, 30].map((km) => ({
  id: `station-${km}`,
  name: `Station ${km}`,
  km,
}));

const { plan } = createTrip([
  [0, null, '08:00'],
  [10, '08:15', '08:20'],
  [30, '08:50'],
]);

function formatStops(stops) {
  return stops.map((stop) => [
    stop.stationId,
    formatStopTime(stop, 'arr'),
    formatStopTime(stop, 'dep'),
  ]);
}

test('prefill times each station on the way at the given speed', () => {
  const stops = prefillStops({
    stations: STATIONS,
    origin: STATIONS[3],
    destination: STATIONS[1],
    departure: '23:40',
    speedKmh: 40,
  });
  expect(formatStops(stops)).toEqual([
    ['station-30', null, '23:40'],
    ['station-20', '23:55', '23:55'],
    ['station-10', '00:10 +1', null],
  ]);
});

test('a return trip mirrors the running and dwell times after the turnaround', () => {
  expect(formatStops(createReturnSchedule(plan).stops)).toEqual([
    ['station-30', null, '09:05'],
    ['station-10', '09:35', '09:40'],
    ['station-0', '09:55', null],
  ]);
});

test('a shift to before midnight moves the trip to the previous date', () => {
  const { date, stops } = shiftSchedule(plan, -490);
  expect([date, ...formatStops(stops)]).toEqual([
    '2027-01-07',
    ['station-0', null, '23:50'],
    ['station-10', '00:05 +1', '00:10 +1'],
    ['station-30', '00:40 +1', null],
  ]);
});

test('the opposite shift restores a trip', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 3000 }), (shiftMinutes) => {
      expect(
        shiftSchedule(shiftSchedule(plan, shiftMinutes), -shiftMinutes)
      ).toEqual({
        date: FIXTURE_DATE,
        stops: plan.stops,
      });
    })
  );
});
