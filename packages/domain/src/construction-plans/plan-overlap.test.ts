import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { MS_PER_HOUR, toIsoInstant, TRACKS } from '../common/index.ts';
import { overlapsPlan } from './plan-overlap.ts';

function createHourRange(startHour: number, endHour: number) {
  return {
    startAt: toIsoInstant(startHour * MS_PER_HOUR),
    endAt: toIsoInstant(endHour * MS_PER_HOUR),
  };
}

const PLAN = {
  id: 'a',
  parentWeeklyId: null,
  ...createHourRange(8, 10),
  fromKm: 10,
  toKm: 10.3,
  track: 'up',
} as const;

test.each([
  ['the same time, chainage and track', {}, true],
  ['both tracks', { track: 'both' }, true],
  ['a shared end chainage', { fromKm: 10.1 + 0.2, toKm: 11 }, true],
  ['the other track', { track: 'down' }, false],
  ['a 1 mm chainage gap', { fromKm: 10.300001, toKm: 11 }, false],
  ['an adjacent time range', createHourRange(10, 12), false],
  ['a link to the weekly plan', { parentWeeklyId: 'a' }, false],
  ['the same id', { id: 'a' }, false],
] as const)('overlap with %s', (_name, overrides, expected) => {
  expect(overlapsPlan(PLAN, { ...PLAN, id: 'b', ...overrides })).toBe(expected);
});

test('overlap is symmetric', () => {
  const planArbitrary = fc
    .record({
      id: fc.constantFrom('a', 'b', 'c'),
      parentWeeklyId: fc.constantFrom(null, 'a', 'b'),
      track: fc.constantFrom(...TRACKS),
      fromKm: fc.nat(4),
      startHour: fc.nat(4),
    })
    .map(({ startHour, ...plan }) => ({
      ...plan,
      ...createHourRange(startHour, startHour + 2),
      toKm: plan.fromKm + 2,
    }));
  fc.assert(
    fc.property(
      planArbitrary,
      planArbitrary,
      (a, b) => overlapsPlan(a, b) === overlapsPlan(b, a)
    )
  );
});
