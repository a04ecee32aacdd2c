import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAlignmentIndex } from './alignment-index.ts';

/** WGS84 lengths of one degree. */
const M_PER_DEGREE_LAT_AT_EQUATOR = 110_574.276;
const M_PER_DEGREE_LON_AT_60_NORTH = 55_800.002;

const EQUATOR_LINE = createAlignmentIndex([
  { lat: 0, lon: 0, km: 10 },
  { lat: 0, lon: 0.01, km: 11 },
  { lat: 0, lon: 0.02, km: 13 },
]);

function projectBesideEquator(lon: number, offsetM = 0) {
  return EQUATOR_LINE.projectPoint(
    { lat: offsetM / M_PER_DEGREE_LAT_AT_EQUATOR, lon },
    50
  );
}

test('chainage is interpolated from the km of the segment ends', () => {
  expect(projectBesideEquator(0.015)?.km).toBe(12);
});

test('a point beside the line projects perpendicularly', () => {
  expect(projectBesideEquator(0.005, 20)).toEqual({ km: 10.5, offsetM: 20 });
});

test('the maximum offset is inclusive', () => {
  expect(projectBesideEquator(0.005, 50)).not.toBeNull();
});

test('a point past the maximum offset has no projection', () => {
  expect(projectBesideEquator(0.005, 50.01)).toBeNull();
});

test('a point just past an end projects onto that end', () => {
  expect(projectBesideEquator(0.0202)?.km).toBe(13);
});

test('the nearer leg of a hairpin wins', () => {
  const index = createAlignmentIndex([
    { lat: 0, lon: 0, km: 0 },
    { lat: 0, lon: 0.01, km: 1 },
    { lat: 0.0003, lon: 0.01, km: 1.03 },
    { lat: 0.0003, lon: 0, km: 2.03 },
  ]);
  expect(index.projectPoint({ lat: 0.0002, lon: 0.005 }, 50)?.km).toBe(1.53);
});

test('a repeated vertex gives a finite chainage', () => {
  const vertex = { lat: 0, lon: 0, km: 5 };
  expect(
    createAlignmentIndex([vertex, vertex]).projectPoint(vertex, 50)?.km
  ).toBe(5);
});

test('a line that is not surveyed projects nothing', () => {
  expect(
    createAlignmentIndex([]).projectPoint({ lat: 0, lon: 0 }, 50)
  ).toBeNull();
});

test('the offset is exact at the far end of a 300 km line', () => {
  const index = createAlignmentIndex([
    { lat: 57.3, lon: 10, km: 0 },
    { lat: 60.001, lon: 10, km: 301 },
  ]);
  const point = { lat: 60, lon: 10 + 49 / M_PER_DEGREE_LON_AT_60_NORTH };
  expect(index.projectPoint(point, 50)?.offsetM).toBeCloseTo(49, 2);
});

test('every vertex of a winding line projects onto its own chainage', () => {
  const alignment = Array.from({ length: 3000 }, (_, index) => ({
    lat: 44 + index * 0.0008,
    lon: 3 + 0.02 * Math.sin(index / 15),
    km: index / 10,
  }));
  const index = createAlignmentIndex(alignment);
  fc.assert(
    fc.property(fc.constantFrom(...alignment), (vertex) => {
      expect(index.projectPoint(vertex, 50)).toEqual({
        km: vertex.km,
        offsetM: 0,
      });
    })
  );
});
