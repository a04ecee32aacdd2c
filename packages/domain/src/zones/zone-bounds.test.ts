import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computeZoneBounds, findZoneBoundsError } from './zone-bounds.ts';

const LINE = { startKm: 0, endKm: 30 };

describe('computeZoneBounds', () => {
  test.each([
    [10, 9.8, 10.2],
    [10.1, 9.9, 10.3],
    [0.05, 0, 0.25],
    [30, 29.8, 30],
  ])('a hazard at km %d gives the zone %d to %d', (km, fromKm, toKm) => {
    expect(computeZoneBounds(km, LINE)).toEqual({ fromKm, toKm });
  });

  test('the bounds are valid for every hazard on the line', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 30_000_000 }), (mm) => {
        const km = mm / 1_000_000;
        const bounds = computeZoneBounds(km, LINE);
        expect(findZoneBoundsError(bounds, km, LINE)).toBeNull();
      })
    );
  });
});

describe('findZoneBoundsError', () => {
  test.each([
    ['end at the hazard', 10, 10.5],
    ['cover the whole line', 0, 30],
    ['are in descending order', 10.5, 9.5],
  ])('accepts bounds that %s', (_name, fromKm, toKm) => {
    expect(findZoneBoundsError({ fromKm, toKm }, 10, LINE)).toBeNull();
  });

  test.each([
    ['start 1 mm past the hazard', 10.000001, 11, 'fromKm', 'must include'],
    ['end 1 mm before the hazard', 9, 9.999999, 'toKm', 'must include'],
    ['end past the line', 9, 30.001, 'toKm', 'within the line'],
    ['have no length', 10, 10, 'toKm', 'must differ'],
  ])('refuses bounds that %s', (_name, fromKm, toKm, field, messagePart) => {
    expect(findZoneBoundsError({ fromKm, toKm }, 10, LINE)).toEqual({
      field,
      message: expect.stringContaining(messagePart),
    });
  });
});
