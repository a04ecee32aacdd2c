import { mergeGradients, mergeRanges } from './simplify-ranges';

test('a range inside another does not shorten it', () => {
  expect(
    mergeRanges(
      [
        { fromKm: 2, toKm: 3 },
        { fromKm: 1, toKm: 5 },
      ],
      0
    )
  ).toEqual([{ fromKm: 1, toKm: 5 }]);
});

test('ranges with a visible gap stay separate', () => {
  expect(
    mergeRanges(
      [
        { fromKm: 1, toKm: 2 },
        { fromKm: 3, toKm: 4 },
      ],
      0.5
    )
  ).toHaveLength(2);
});

test('a band of short gradients has the steepest value', () => {
  const segments = [
    { fromKm: 0, toKm: 1, permille: 3 },
    { fromKm: 1, toKm: 2, permille: -9 },
  ];
  expect(mergeGradients(segments, 2)).toEqual([
    { fromKm: 0, toKm: 2, permille: -9 },
  ]);
});

test('a long gradient is not joined to a short one', () => {
  const segments = [
    { fromKm: 0, toKm: 1, permille: 20 },
    { fromKm: 1, toKm: 9, permille: 2 },
  ];
  expect(mergeGradients(segments, 2)).toEqual(segments);
});
