import { describe, expect, test } from 'vitest';

import { toIsoInstant } from '../common/index.ts';
import { applyFix } from './apply-fix.ts';
import type { TrainPosition } from './train-position.ts';
import { findNextStation, resolveTrainStatus } from './train-status.ts';

const FIX_TIME_MS = 1_000_000;
const TUNNEL = { fromKm: 15, toKm: 16 };

function createPosition(overrides: Partial<TrainPosition>): TrainPosition {
  const time = toIsoInstant(FIX_TIME_MS);
  const fix = { trainId: 'train', time, receivedAt: time, km: 5 };
  const { position } = applyFix(null, fix, { tunnels: [], gradients: [] });
  return { ...position, direction: 'up', lastSpeedKmh: 40, ...overrides };
}

function resolveKind(overrides: Partial<TrainPosition>, elapsedMs: number) {
  return resolveTrainStatus(
    createPosition(overrides),
    [TUNNEL],
    FIX_TIME_MS + elapsedMs
  ).kind;
}

describe('resolveTrainStatus', () => {
  test('a train is live for exactly 60 s', () => {
    expect(resolveKind({}, 60_000)).toBe('live');
  });

  test('a train is stale after 60 s', () => {
    expect(resolveKind({}, 60_001)).toBe('stale');
  });

  test('an old fix is stale as soon as it arrives', () => {
    expect(resolveKind({ time: toIsoInstant(0) }, 0)).toBe('stale');
  });

  test('a train with a fix in a tunnel never goes stale', () => {
    expect(resolveKind({ tunnel: TUNNEL }, 600_000)).toBe('tunnel');
  });

  test.each([
    { km: 14.8, direction: 'up' },
    { km: 16.2, direction: 'down' },
  ] as const)(
    'silence for 15 s at km $km running $direction means the tunnel',
    (position) => {
      expect(resolveKind(position, 15_000)).toBe('tunnel');
    }
  );

  test('the 15 s count from the arrival of the fix', () => {
    const receivedAt = toIsoInstant(FIX_TIME_MS + 1);
    expect(resolveKind({ km: 14.9, receivedAt }, 15_000)).toBe('live');
  });

  test('a portal more than 200 m ahead is not assumed', () => {
    expect(resolveKind({ km: 14.799 }, 61_000)).toBe('stale');
  });

  test('a train standing at a portal is not assumed to enter', () => {
    expect(resolveKind({ km: 14.9, lastSpeedKmh: 0 }, 61_000)).toBe('stale');
  });

  test('a train leaving a portal is not assumed to enter', () => {
    expect(resolveKind({ km: 16.05 }, 61_000)).toBe('stale');
  });

  test('a train backing towards a portal is assumed to enter', () => {
    expect(resolveKind({ km: 16.05, reversing: true }, 15_000)).toBe('tunnel');
  });

  test('the nearer of two portals is assumed', () => {
    const tunnels = [TUNNEL, { fromKm: 16.05, toKm: 16.1 }];
    const position = createPosition({ km: 16.15, direction: 'down' });
    expect(resolveTrainStatus(position, tunnels, FIX_TIME_MS + 15_000)).toEqual(
      {
        kind: 'tunnel',
        tunnel: tunnels[1],
      }
    );
  });
});

describe('findNextStation', () => {
  const stations = [{ km: 1 }, { km: 4 }, { km: 8 }, { km: 12 }];

  test.each([
    ['up', 8],
    ['down', 4],
  ] as const)(
    'running %s from km 5 it is the station at km %d',
    (direction, km) => {
      expect(findNextStation({ km: 5, direction }, stations)).toEqual({ km });
    }
  );

  test('there is none past the last station', () => {
    expect(findNextStation({ km: 13, direction: 'up' }, stations)).toBeNull();
  });

  test('there is none without a direction', () => {
    expect(findNextStation({ km: 5, direction: null }, stations)).toBeNull();
  });
});
