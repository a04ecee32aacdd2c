import { expect, test } from 'vitest';

import { listPlanErrors } from './plan-validation.ts';

const weeklyPlan = {
  startAt: '2027-01-03T16:00:00.000Z',
  endAt: '2027-01-10T16:00:00.000Z',
};
const line = { startKm: 5, endKm: 30, timeZone: 'Asia/Shanghai' };
const PLAN = { ...weeklyPlan, fromKm: 5, toKm: 30 };

test.each([
  ['the exact bounds of the line and the week', {}, []],
  ['reversed chainages', { fromKm: 30, toKm: 5 }, []],
  ['an end equal to the start', { endAt: PLAN.startAt }, ['endAt']],
  [
    'a start before the week',
    { startAt: '2027-01-03T15:59:59.999Z' },
    ['startAt'],
  ],
  ['an end after the week', { endAt: '2027-01-10T16:00:00.001Z' }, ['endAt']],
  ['a chainage 1 mm before the line', { fromKm: 4.999999 }, ['fromKm']],
  ['a chainage 1 mm past the line', { toKm: 30.000001 }, ['toKm']],
])('error paths for %s', (_name, overrides, expectedPaths) => {
  const errors = listPlanErrors(
    { ...PLAN, ...overrides },
    { line, weeklyPlan }
  );
  expect(errors.map((error) => error.path)).toEqual(expectedPaths);
});

test("the message gives the weekly plan's bound in line time", () => {
  const plan = { ...PLAN, endAt: '2027-01-11T00:00:00.000Z' };
  expect(listPlanErrors(plan, { line, weeklyPlan })[0]?.message).toContain(
    'Mon 11 Jan 00:00'
  );
});
