import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getWorkSitePhase, isWorkSiteActive } from './work-site-state.ts';

const WORK_SITE = {
  startAt: '2027-01-08T02:00:00.000Z',
  endAt: '2027-01-08T04:00:00.000Z',
  checkedInAt: null,
  endedAt: null,
};
const START_MS = Date.parse(WORK_SITE.startAt);
const END_MS = Date.parse(WORK_SITE.endAt);
const EARLY_CHECK_IN = { checkedInAt: '2027-01-08T01:30:00.000Z' };

test.each([
  ['scheduled', 'before startAt', {}, START_MS - 1],
  ['awaiting_check_in', 'at startAt', {}, START_MS],
  ['checked_in', 'after an early check-in', EARLY_CHECK_IN, START_MS - 1],
  ['checked_in', 'until endAt', EARLY_CHECK_IN, END_MS - 1],
  ['overrun', 'at endAt', EARLY_CHECK_IN, END_MS],
  ['overrun', 'at endAt without a check-in', {}, END_MS],
  ['ended', 'once endedAt is set', { endedAt: WORK_SITE.startAt }, END_MS],
])('the phase is %s %s', (expected, _name, overrides, nowMs) => {
  expect(getWorkSitePhase({ ...WORK_SITE, ...overrides }, nowMs)).toBe(
    expected
  );
});

test('elapsed time never ends an active work site', () => {
  fc.assert(
    fc.property(fc.nat(), (elapsedMs) =>
      isWorkSiteActive(WORK_SITE, START_MS + elapsedMs)
    )
  );
});
