import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toIsoInstant } from '../common/index.ts';
import { applyFix, type TrackingState } from './apply-fix.ts';

const LINE = {
  tunnels: [{ fromKm: 15, toKm: 16 }],
  gradients: [
    { fromKm: 0, toKm: 11, permille: 4 },
    { fromKm: 11, toKm: 20, permille: -2 },
  ],
};

type TimedChainage = readonly [seconds: number, km: number];

function derivePosition(...fixes: TimedChainage[]) {
  let state: TrackingState | null = null;
  for (const [seconds, km] of fixes) {
    const time = toIsoInstant(seconds * 1000);
    state = applyFix(
      state,
      { trainId: 'train', time, receivedAt: time, km },
      LINE
    );
  }
  return state!.position;
}

describe('speed', () => {
  test('is unknown after one fix', () => {
    expect(derivePosition([0, 1]).speedKmh).toBeNull();
  });

  test('spans only the last three intervals', () => {
    const position = derivePosition(
      [0, 0.5],
      [1, 1],
      [2, 1.005],
      [3, 1.02],
      [4, 1.03]
    );
    expect(position.speedKmh).toBe(36);
  });

  test('weights unequal intervals by their time', () => {
    expect(derivePosition([0, 1], [1, 1.05], [10, 1.1]).speedKmh).toBe(36);
  });

  test('is positive in the down direction', () => {
    expect(derivePosition([0, 1], [1, 0.99]).speedKmh).toBe(36);
  });

  test('is 0 below 3 km/h', () => {
    expect(derivePosition([0, 1], [6, 1.004999]).speedKmh).toBe(0);
  });

  test('is kept at exactly 3 km/h', () => {
    expect(derivePosition([0, 1], [6, 1.005]).speedKmh).toBe(3);
  });

  test('continues across a gap of exactly 60 s', () => {
    expect(derivePosition([0, 1], [60, 2]).speedKmh).toBe(60);
  });

  test('restarts after a longer gap', () => {
    expect(derivePosition([0, 1], [1, 1.01], [62, 2]).speedKmh).toBeNull();
  });

  test('of uniform motion is exact at any fix interval', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 4, max: 160 }),
        fc.integer({ min: 1, max: 60 }),
        (speedKmh, intervalSeconds) => {
          const fixes = [0, 1, 2, 3, 4].map((index): TimedChainage => {
            const seconds = index * intervalSeconds;
            return [seconds, 1 + (speedKmh * seconds) / 3600];
          });
          expect(derivePosition(...fixes).speedKmh).toBeCloseTo(speedKmh, 1);
        }
      )
    );
  });
});

describe('direction', () => {
  test('is unknown until the train moves', () => {
    expect(derivePosition([0, 1], [10, 1.001]).direction).toBeNull();
  });

  test.each([
    ['up', 1.01],
    ['down', 0.99],
  ])('is %s after moving to km %d', (direction, km) => {
    expect(derivePosition([0, 1], [1, km]).direction).toBe(direction);
  });

  test('holds until 30 m back from the furthest point', () => {
    expect(derivePosition([0, 1], [10, 1.1], [20, 1.070001]).direction).toBe(
      'up'
    );
  });

  test('reverses at 30 m back from the furthest point', () => {
    const position = derivePosition([0, 1], [10, 1.1], [15, 1.085], [20, 1.07]);
    expect(position).toMatchObject({ direction: 'down', reversing: false });
  });

  test('is marked as reversing while the train backs slowly', () => {
    const position = derivePosition(
      [0, 1],
      [9, 1.1],
      [10, 1.098],
      [11, 1.096],
      [12, 1.094]
    );
    expect(position).toMatchObject({ direction: 'up', reversing: true });
  });

  test('is marked as reversing after one long step back', () => {
    expect(derivePosition([0, 1], [10, 1.1], [20, 1.08]).reversing).toBe(true);
  });

  test('survives any noise of 10 m at a stop', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -10, max: 10 })), (errorsM) => {
        const noise = errorsM.map((errorM, index): TimedChainage => [
          11 + index,
          1.1 + errorM / 1000,
        ]);
        expect(derivePosition([0, 1], [10, 1.1], ...noise).direction).toBe(
          'up'
        );
      })
    );
  });
});

describe('gradient', () => {
  test('keeps its sign when the train runs down', () => {
    expect(derivePosition([0, 5], [1, 4.99]).gradient).toBe(4);
  });

  test('at a boundary is that of the segment that starts there', () => {
    expect(derivePosition([0, 11]).gradient).toBe(-2);
  });

  test('is unknown outside every segment', () => {
    expect(derivePosition([0, 21]).gradient).toBeNull();
  });
});

describe('in a tunnel', () => {
  const entry: TimedChainage[] = [
    [0, 14.98],
    [1, 14.99],
    [3, 15.01],
    [4, 15.3],
  ];

  test('the position holds the last fix outside', () => {
    expect(derivePosition(...entry)).toMatchObject({
      inTunnel: true,
      km: 14.99,
      lastKnownAt: toIsoInstant(1000),
      time: toIsoInstant(4000),
    });
  });

  test('there is no live speed or gradient', () => {
    expect(derivePosition(...entry)).toMatchObject({
      speedKmh: null,
      gradient: null,
    });
  });

  test('the entry speed and direction are retained', () => {
    expect(derivePosition(...entry)).toMatchObject({
      lastSpeedKmh: 36,
      direction: 'up',
    });
  });

  test('a train without an earlier fix is at its first fix', () => {
    expect(derivePosition([0, 15.5])).toMatchObject({
      inTunnel: true,
      km: 15.5,
    });
  });

  test('the speed history restarts at the exit', () => {
    expect(derivePosition(...entry, [30, 16.01])).toMatchObject({
      inTunnel: false,
      km: 16.01,
      speedKmh: null,
    });
  });
});

test.each([4, 5])(
  'a fix at second %d does not replace one at second 5',
  (seconds) => {
    expect(derivePosition([5, 1], [seconds, 2]).km).toBe(1);
  }
);
