import * as fc from 'fast-check';

import { arrangeLabels } from './arrange-labels';

function createLabels(centersPx) {
  return centersPx.map((centerPx, index) => ({
    id: String(index),
    centerPx,
    sizePx: 20,
  }));
}

test('the less important of two overlapping labels is omitted', () => {
  expect([...arrangeLabels(createLabels([100, 110])).keys()]).toEqual(['0']);
});

test('an overlapping label takes the first free shift', () => {
  expect(arrangeLabels(createLabels([100, 110]), [0, -15, 15]).get('1')).toBe(
    15
  );
});

test('arranged labels never overlap', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), { minLength: 2 }), (centersPx) => {
      const shifts = arrangeLabels(createLabels(centersPx), [0, 15, -15]);
      const sortedPx = [...shifts]
        .map(([id, shiftPx]) => centersPx[id] + shiftPx)
        .sort((a, b) => a - b);
      const gapsPx = sortedPx
        .slice(1)
        .map((centerPx, index) => centerPx - sortedPx[index]);
      expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(20);
    })
  );
});
