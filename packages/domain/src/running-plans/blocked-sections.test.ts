import { expect, test } from 'vitest';

import {
  findBlockedSectionIndexes,
  toZoneOccupancies,
} from './blocked-sections.ts';
import { createTrip } from './trip.fixtures.ts';

const ZONE = {
  id: 'zone',
  fromKm: 14.8,
  toKm: 15.2,
  track: 'both',
  createdAt: '2027-01-08T06:00:00Z',
};

const trip = createTrip(
  [
    [0, null, '08:00'],
    [10, '08:15'],
    [30, '08:50'],
  ],
  { track: 'up' }
);

test.each([
  ['between two stops blocks their section', {}, [1]],
  [
    'over a station blocks the sections on both sides',
    { fromKm: 9.8, toKm: 10.2 },
    [0, 1],
  ],
  ['on the other track blocks nothing', { track: 'down' }, []],
  [
    'created later that day still blocks',
    { createdAt: '2027-01-08T09:00:00Z' },
    [1],
  ],
  [
    'created on a later day blocks nothing',
    { createdAt: '2027-01-09T00:00:00Z' },
    [],
  ],
])('a zone %s', (_title, fields, expected) => {
  const zones = toZoneOccupancies([{ ...ZONE, ...fields }], 'UTC');
  expect(findBlockedSectionIndexes(trip, zones)).toEqual(expected);
});
