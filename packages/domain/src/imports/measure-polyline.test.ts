import { expect, test } from 'vitest';

import { measurePolyline } from './measure-polyline.ts';

const START = { lat: 0, lon: 0 };
const END = { lat: 0, lon: 0.01 };

test('chainage is the WGS84 distance added to the start', () => {
  // One degree of the equator is 111,319.491 m.
  expect(measurePolyline([START, END], 419).map(({ km }) => km)).toEqual([
    419, 420.113195,
  ]);
});

test('a repeated point is dropped', () => {
  expect(measurePolyline([START, START, END], 0)).toHaveLength(2);
});
