import { expect, test } from 'vitest';

import { MS_PER_MINUTE } from '../common/index.ts';
import { createTrip } from './trip.fixtures.ts';
import { createTripResolver } from './trip.ts';

const CLOCK_CHANGE_DATE = '2027-03-28';

function measureSectionMinutes(departure, arrival) {
  const { plan } = createTrip([
    [0, null, departure],
    [10, arrival],
  ]);
  const { origin, destination } = createTripResolver('Europe/Paris')({
    ...plan,
    date: CLOCK_CHANGE_DATE,
  });
  return (destination.arrMs - origin.depMs) / MS_PER_MINUTE;
}

test('a section across a clock change has its elapsed duration', () => {
  expect(measureSectionMinutes('01:50', '03:10')).toBe(20);
});

test('a time that the clock skips never makes a section negative', () => {
  expect(measureSectionMinutes('02:30', '03:10')).toBe(0);
});
