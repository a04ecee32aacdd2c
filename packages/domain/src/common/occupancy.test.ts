import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  containsChainage,
  createRange,
  intersectsRange,
  intersectsTrack,
} from './occupancy.ts';

const rangeArbitrary = fc
  .tuple(fc.nat(300), fc.nat(300))
  .map(([first, second]) => createRange(first / 10, second / 10));

test('a range contains an end point that has floating-point error', () => {
  expect(containsChainage({ fromKm: 10.3, toKm: 11 }, 10.1 + 0.2)).toBe(true);
});

test('ranges intersect exactly when one contains the start of the other', () => {
  fc.assert(
    fc.property(rangeArbitrary, rangeArbitrary, (a, b) => {
      const expected =
        containsChainage(a, b.fromKm) || containsChainage(b, a.fromKm);
      expect(intersectsRange(a, b)).toBe(expected);
    })
  );
});

test.each([
  ['up', 'up', true],
  ['up', 'down', false],
  ['both', 'down', true],
  ['up', 'both', true],
])('track %s intersects track %s: %s', (first, second, expected) => {
  expect(intersectsTrack(first, second)).toBe(expected);
});
