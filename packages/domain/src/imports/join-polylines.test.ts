import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { joinPolylines } from './join-polylines.ts';

/** Positions are `[lon, lat]` in thousandths of a degree. */
function createPiece(...positions: [number, number][]) {
  const points = positions.map(([x, y]) => ({ lat: y / 1000, lon: x / 1000 }));
  return { name: '', points };
}

test('pieces join in any order and direction, following the first piece', () => {
  const starts = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const reversals = fc.array(fc.boolean(), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(starts, reversals, (offsets, isReversed) => {
      const pieces = offsets.map((x, index) =>
        isReversed[index]
          ? createPiece([x + 1, 0], [x, 0])
          : createPiece([x, 0], [x + 1, 0])
      );
      const expected = createPiece([0, 0], [1, 0], [2, 0], [3, 0], [4, 0]);
      if (isReversed[0]) expected.points.reverse();
      expect(joinPolylines(pieces)).toEqual([expected]);
    })
  );
});

test('pieces two metres apart stay separate', () => {
  const pieces = [createPiece([0, 0], [1, 0]), createPiece([1.018, 0], [2, 0])];
  expect(joinPolylines(pieces)).toHaveLength(2);
});

test('nothing is joined at a junction of three pieces', () => {
  const pieces = [
    createPiece([0, 0], [1, 0]),
    createPiece([1, 0], [2, 0]),
    createPiece([1, 0], [2, 1]),
  ];
  expect(joinPolylines(pieces)).toHaveLength(3);
});

test('the two legs of a turnout stay separate', () => {
  const pieces = [createPiece([0, 0], [9, 0]), createPiece([0, 0], [9, 1])];
  expect(joinPolylines(pieces)).toHaveLength(2);
});

test('a loop uses each piece once', () => {
  const pieces = [
    createPiece([0, 0], [1, 0], [1, 1]),
    createPiece([1, 1], [0, 1], [0, 0]),
  ];
  expect(joinPolylines(pieces)).toEqual([
    createPiece([0, 0], [1, 0], [1, 1], [0, 1], [0, 0]),
  ]);
});

test('a piece without length is ignored', () => {
  expect(joinPolylines([createPiece([1, 1], [1, 1])])).toEqual([]);
});
