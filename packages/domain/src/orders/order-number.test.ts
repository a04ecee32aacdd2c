import { expect, test } from 'vitest';

import { formatOrderNumber } from './order-number.ts';

test.each([
  [1, '20270108-001'],
  [999, '20270108-999'],
  [1000, '20270108-1000'],
])('daily index %i is formatted as %s', (dailyIndex, expected) => {
  expect(formatOrderNumber('2027-01-08', dailyIndex)).toBe(expected);
});
