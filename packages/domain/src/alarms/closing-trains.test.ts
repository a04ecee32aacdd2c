import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createLineOccupancy,
  createTrain,
} from '../../../../tests/support/occupancy-fixtures.ts';
import { findClosingPair, listClosingPairs } from './closing-trains.ts';

function findLevel(first, second, records = {}) {
  const line = createLineOccupancy({
    ...records,
    trains: [first, { ...second, id: 'b' }],
  });
  return listClosingPairs(line.trains)[0]?.level ?? 'none';
}

describe('two live trains', () => {
  test.each([
    { gapM: 2000, speedsKmh: [40, 0], level: 'none' },
    { gapM: 1999, speedsKmh: [40, 0], level: 'warning' },
    { gapM: 500, speedsKmh: [20, 0], level: 'warning' },
    { gapM: 499, speedsKmh: [20, 0], level: 'alarm' },
    { gapM: 1201, speedsKmh: [36, -36], level: 'warning' },
    { gapM: 1199, speedsKmh: [36, -36], level: 'alarm' },
    { gapM: 3900, speedsKmh: [120, -120], level: 'alarm' },
    { gapM: 4900, speedsKmh: [120, -120], level: 'warning' },
    { gapM: 100, speedsKmh: [14.9, 0], level: 'warning' },
    { gapM: 100, speedsKmh: [15, 0], level: 'alarm' },
    { gapM: 400, speedsKmh: [60, 40], level: 'alarm' },
    { gapM: 400, speedsKmh: [60, 60], level: 'none' },
    { gapM: 100, speedsKmh: [-40, 40], level: 'none' },
    { gapM: 100, speedsKmh: [0, 0], level: 'none' },
  ])(
    '$gapM m apart at $speedsKmh km/h give $level',
    ({ gapM, speedsKmh, level }) => {
      expect(
        findLevel(
          createTrain(5, speedsKmh[0]),
          createTrain(5 + gapM / 1000, speedsKmh[1])
        )
      ).toBe(level);
    }
  );

  test('do not close on different tracks', () => {
    expect(
      findLevel(
        createTrain(5, 60, { track: 'up' }),
        createTrain(5.2, -60, { track: 'down' })
      )
    ).toBe('none');
  });

  test('measure the gap from the wagons', () => {
    expect(
      findLevel(
        createTrain(5, 20),
        createTrain(5.8, 0, { lengthM: 400, wagonSide: 'down' })
      )
    ).toBe('alarm');
  });
});

describe('a stale train', () => {
  const LIVE = { isReporting: true };
  const records = { elapsedSeconds: 120 };

  test('still counts as closing', () => {
    expect(
      findLevel(createTrain(5, 30), createTrain(5.4, 0, LIVE), records)
    ).toBe('alarm');
  });

  test('that follows another stale train at its speed is only a warning', () => {
    expect(findLevel(createTrain(5, 40), createTrain(5.4, 40), records)).toBe(
      'warning'
    );
  });

  test('extends forward at its last speed for the warning', () => {
    expect(
      findLevel(createTrain(5, 60), createTrain(8.9, 0, LIVE), records)
    ).toBe('warning');
  });

  test('stays an obstacle although it was moving away', () => {
    expect(
      findLevel(createTrain(5, 40, LIVE), createTrain(5.4, 60), records)
    ).toBe('alarm');
  });
});

describe('a train in a tunnel', () => {
  const records = { tunnels: [{ fromKm: 6, toKm: 12 }], elapsedSeconds: 30 };
  const trainInTunnel = createTrain(5.99, 40);

  test('closes on a train that waits at the far portal', () => {
    expect(
      findLevel(
        trainInTunnel,
        createTrain(12.3, 0, { isReporting: true }),
        records
      )
    ).toBe('alarm');
  });

  test('gives a follower at the same speed a warning only', () => {
    expect(
      findLevel(
        trainInTunnel,
        createTrain(5.6, 40, { isReporting: true }),
        records
      )
    ).toBe('warning');
  });

  test('is an obstacle to that follower once overdue', () => {
    expect(
      findLevel(trainInTunnel, createTrain(5.6, 40, { isReporting: true }), {
        ...records,
        elapsedSeconds: 900,
      })
    ).toBe('alarm');
  });
});

test('the sweep finds the same number of pairs as a check of all pairs', () => {
  const motion = fc.tuple(
    fc.integer({ min: 1000, max: 30_000 }),
    fc.integer({ min: -120, max: 120 })
  );
  fc.assert(
    fc.property(
      fc.uniqueArray(motion, { selector: ([chainageM]) => chainageM }),
      (motions) => {
        const { trains } = createLineOccupancy({
          trains: motions.map(([chainageM, velocityKmh], index) =>
            createTrain(chainageM / 1000, velocityKmh, { id: `${index}` })
          ),
          elapsedSeconds: 10,
        });
        const expectedPairs = trains
          .flatMap((train, index) =>
            trains
              .slice(index + 1)
              .map((other) => findClosingPair(train, other))
          )
          .filter((pair) => pair && pair.level !== 'distant');

        expect(listClosingPairs(trains)).toHaveLength(expectedPairs.length);
      }
    )
  );
});
