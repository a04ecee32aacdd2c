import * as fc from 'fast-check';

import { arrangeLabels, spreadLabels } from './arrange-labels';

const SPREAD_OPTIONS = { sizePx: 20, minPx: 0, maxPx: 200 };

function createLabels(centersPx) {
  return centersPx.map((centerPx, index) => ({
    id: String(index),
    centerPx,
    sizePx: 20,
  }));
}

test('the less important of two overlapping labels is omitted', () => {
  expect([...arrangeLabels(createLabels([100, 110]))]).toEqual(['0']);
});

test('arranged labels never overlap', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), { minLength: 2 }), (centersPx) => {
      const sortedPx = [...arrangeLabels(createLabels(centersPx))]
        .map((id) => centersPx[id])
        .sort((a, b) => a - b);
      const gapsPx = sortedPx
        .slice(1)
        .map((centerPx, index) => centerPx - sortedPx[index]);
      expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(20);
    })
  );
});

test('two overlapping labels spread by equal shifts', () => {
  expect(spreadLabels(createLabels([110, 100]), SPREAD_OPTIONS)).toMatchObject([
    { id: '1', shiftPx: -5 },
    { id: '0', shiftPx: 5 },
  ]);
});

test('spreading omits the least important label that does not fit', () => {
  const labels = spreadLabels(createLabels([10, 20, 0]), {
    ...SPREAD_OPTIONS,
    maxPx: 30,
  });

  expect(labels.map(({ id }) => id)).toEqual(['0', '1']);
});

test('spread labels stay apart and inside the range', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), { maxLength: 15 }), (centersPx) => {
      let minCenterPx = 0;
      for (const { centerPx } of spreadLabels(
        createLabels(centersPx),
        SPREAD_OPTIONS
      )) {
        expect(centerPx).toBeGreaterThanOrEqual(minCenterPx);
        expect(centerPx).toBeLessThanOrEqual(200);
        minCenterPx = centerPx + 20;
      }
    })
  );
});
