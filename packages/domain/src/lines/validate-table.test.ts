import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { validateTable } from './validate-table.ts';

const LINE = { startKm: 419.258, endKm: 450 };

function validateGradients(...ranges: [number, number][]) {
  const rows = ranges.map(([fromKm, toKm]) => ({ fromKm, toKm, permille: 1 }));
  return validateTable('gradients', rows, LINE);
}

function validateAlignment(...chainagesKm: number[]) {
  const rows = chainagesKm.map((km) => ({ lat: 45, lon: 3, km }));
  return validateTable('alignment', rows, LINE);
}

test.each([419.258, 450])('a station at the line end %d is valid', (km) => {
  expect(validateTable('stations', [{ name: 'A', km }], LINE)).toEqual([]);
});

test.each([419.257999, 450.000001])('%d km is outside the line', (km) => {
  expect(validateTable('stations', [{ name: 'A', km }], LINE)).toMatchObject([
    { rowIndex: 0, field: 'km' },
  ]);
});

test('a repeated station is reported', () => {
  const station = { name: 'A', km: 420 };
  expect(validateTable('stations', [station, station], LINE)).toMatchObject([
    { rowIndex: 1 },
  ]);
});

test('alignment chainage must increase strictly', () => {
  expect(validateAlignment(420, 421, 421)).toMatchObject([{ rowIndex: 2 }]);
});

test('an alignment may be empty', () => {
  expect(validateAlignment()).toEqual([]);
});

test('gradients may touch, in any order', () => {
  expect(validateGradients([421, 422], [420, 421])).toEqual([]);
});

test('an overlap is reported on the later row, at the overlapping end', () => {
  expect(validateGradients([421, 422], [420, 421.001])).toMatchObject([
    { rowIndex: 1, field: 'toKm' },
  ]);
});

test('a reversed gradient is reported, because its sign is ambiguous', () => {
  expect(validateGradients([422, 421])).toMatchObject([{ field: 'toKm' }]);
});

test('tunnels may overlap', () => {
  const tunnels = [
    { fromKm: 420, toKm: 422, name: null },
    { fromKm: 421, toKm: 423, name: null },
  ];
  expect(validateTable('tunnels', tunnels, LINE)).toEqual([]);
});

test('gradients are valid exactly when no pair overlaps', () => {
  const rangeArbitrary = fc
    .tuple(fc.integer({ min: 420, max: 440 }), fc.integer({ min: 1, max: 9 }))
    .map(([fromKm, lengthKm]): [number, number] => [fromKm, fromKm + lengthKm]);
  fc.assert(
    fc.property(fc.array(rangeArbitrary, { maxLength: 4 }), (ranges) => {
      const hasOverlap = ranges.some((a, index) =>
        ranges.slice(index + 1).some((b) => a[0] < b[1] && b[0] < a[1])
      );
      expect(validateGradients(...ranges).length > 0).toBe(hasOverlap);
    })
  );
});
