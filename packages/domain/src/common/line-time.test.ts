import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getLocalDate,
  getLocalDayRange,
  intersectsTimeRange,
  resolveLocalTimeMs,
  toIsoInstant,
} from './line-time.ts';

test('a day starts at midnight in the time zone of the line', () => {
  expect(getLocalDayRange('2027-01-08', 'Asia/Shanghai').startAt).toBe(
    '2027-01-07T16:00:00.000Z'
  );
});

test('the day that starts daylight saving has 23 hours', () => {
  expect(getLocalDayRange('2027-03-28', 'Europe/Paris')).toEqual({
    startAt: '2027-03-27T23:00:00.000Z',
    endAt: '2027-03-28T22:00:00.000Z',
  });
});

test.each([
  ['repeated', '2027-10-31', '2027-10-31T00:30:00.000Z'],
  ['skipped', '2027-03-28', '2027-03-28T01:30:00.000Z'],
])('a time that is %s on %s resolves to %s', (_name, date, expected) => {
  expect(toIsoInstant(resolveLocalTimeMs(date, '02:30', 'Europe/Paris'))).toBe(
    expected
  );
});

test('every instant lies in the range of its local date', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
      fc.constantFrom('Asia/Kathmandu', 'America/Santiago', 'Europe/Paris'),
      (timeMs, timeZone) => {
        const range = getLocalDayRange(
          getLocalDate(timeMs, timeZone),
          timeZone
        );
        const instant = toIsoInstant(timeMs);
        expect(range.startAt <= instant && instant < range.endAt).toBe(true);
      }
    )
  );
});

test('adjacent time ranges do not intersect', () => {
  const first = { startAt: '2027-01-08T08:00Z', endAt: '2027-01-08T10:00Z' };
  const second = { startAt: '2027-01-08T10:00Z', endAt: '2027-01-08T12:00Z' };
  expect(intersectsTimeRange(first, second)).toBe(false);
});
