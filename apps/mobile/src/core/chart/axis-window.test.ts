import * as fc from 'fast-check';

import { clampWindow, panWindow, toPixel, zoomWindow } from './axis-window';

const limits = { bounds: { start: 0, end: 300 }, minSpan: 1 };
const upwardPixels = { startPx: 600, endPx: 100 };
const windowArbitrary = fc
  .tuple(fc.integer({ min: -100, max: 400 }), fc.integer({ min: 1, max: 500 }))
  .map(([start, span]) => ({ start, end: start + span }));

test('a clamped window lies within the bounds', () => {
  fc.assert(
    fc.property(windowArbitrary, (window) => {
      const { start, end } = clampWindow(window, limits);
      expect(start >= 0 && end <= 300).toBe(true);
    })
  );
});

test('panning moves every value by the dragged distance', () => {
  fc.assert(
    fc.property(
      windowArbitrary,
      fc.integer({ min: -500, max: 500 }),
      (window, distancePx) => {
        const panned = panWindow(window, distancePx, upwardPixels);
        expect(toPixel(42, panned, upwardPixels)).toBeCloseTo(
          toPixel(42, window, upwardPixels) + distancePx
        );
      }
    )
  );
});

test('zooming leaves the focus at its pixel', () => {
  fc.assert(
    fc.property(
      windowArbitrary,
      fc.constantFrom(0.1, 0.9, 2, 1000),
      (window, factor) => {
        const zoomed = zoomWindow(window, { factor, focus: 42 }, limits);
        expect(toPixel(42, zoomed, upwardPixels)).toBeCloseTo(
          toPixel(42, window, upwardPixels)
        );
      }
    )
  );
});
