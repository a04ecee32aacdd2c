import { expect, test } from 'vitest';

import { overlapsUnclearedSite } from './uncleared-work-sites.ts';

const NOW = '2027-01-08T09:00:00.000Z';
const PLAN = {
  id: 'plan',
  startAt: '2027-01-08T10:00:00.000Z',
  endAt: '2027-01-08T12:00:00.000Z',
  fromKm: 12,
  toKm: 13,
  track: 'up',
} as const;
const WORK_SITE = {
  ...PLAN,
  id: 'site',
  startAt: '2027-01-08T06:00:00.000Z',
  checkedInAt: null,
  cancelledAt: null,
  endedAt: null,
};

test.each([
  ['an overrun site', { endAt: NOW }, true],
  ['a cancelled site at the same time', { cancelledAt: NOW }, true],
  [
    'a cancelled site that is due to end first',
    { cancelledAt: NOW, endAt: PLAN.startAt },
    false,
  ],
  ['an overrun site on the other track', { endAt: NOW, track: 'down' }, false],
  ['a site within its approved time', {}, false],
] as const)('overlap with %s', (_name, overrides, expected) => {
  expect(
    overlapsUnclearedSite(PLAN, { ...WORK_SITE, ...overrides }, Date.parse(NOW))
  ).toBe(expected);
});
