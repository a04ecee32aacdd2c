import { expect, test } from 'vitest';

import {
  ensureOrderNotice,
  generateConstructionOrderText,
} from './construction-order-text.ts';

const PLAN = {
  type: 'daily',
  unitName: 'Track Unit 2',
  startAt: '2027-01-08T15:00:00.000Z',
  endAt: '2027-01-08T20:00:00.000Z',
  fromKm: 12.35,
  toKm: 13,
  track: 'both',
  content: 'Rail welding',
  headcount: 6,
  machinery: '',
} as const;

test('the text states the limits and the validity in line time', () => {
  expect(generateConstructionOrderText(PLAN, 'Asia/Shanghai')).toContain(
    'Track Unit 2 may work on both tracks between K12+350 and K13+000, from 23:00 on Fri 8 Jan 2027 to 04:00 on Sat 9 Jan 2027.'
  );
});

test('the generated text of a weekly plan has the notice once', () => {
  const text = generateConstructionOrderText(
    { ...PLAN, type: 'weekly' },
    'UTC'
  );
  expect(
    ensureOrderNotice(text, 'weekly').match(/not an authority/g)
  ).toHaveLength(1);
});

test('the amended text of a daily plan is unchanged', () => {
  expect(ensureOrderNotice('Proceed.', 'daily')).toBe('Proceed.');
});
