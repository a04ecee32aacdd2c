import { expect, test } from 'vitest';

import {
  canCancelPlan,
  canEditPlan,
  hasPlanEnded,
  PLAN_STATUSES,
} from './plan-status.ts';

test('only draft and rejected plans are editable', () => {
  expect(PLAN_STATUSES.filter(canEditPlan)).toEqual(['draft', 'rejected']);
});

test.each([
  ['unit', ['draft', 'submitted', 'rejected']],
  ['dispatcher', ['submitted', 'approved', 'rejected']],
  ['driver', []],
])('a %s can cancel plans in the statuses %j', (role, expected) => {
  expect(PLAN_STATUSES.filter((status) => canCancelPlan(status, role))).toEqual(
    expected
  );
});

test('a plan has ended exactly at endAt', () => {
  const plan = { endAt: '2027-01-08T04:00:00.000Z' };
  const endMs = Date.parse(plan.endAt);
  expect(hasPlanEnded(plan, endMs - 1)).toBe(false);
  expect(hasPlanEnded(plan, endMs)).toBe(true);
});
