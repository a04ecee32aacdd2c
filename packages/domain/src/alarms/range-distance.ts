import {
  type ChainageRange,
  type Direction,
  intersectsRange,
  measureOffsetM,
} from '../common/index.ts';

/** The distance within which drivers, crews and dispatchers are warned. */
export const WARNING_DISTANCE_M = 2000;

/** The distance between two ranges; 0 when they intersect. */
export function measureGapM(a: ChainageRange, b: ChainageRange): number {
  return Math.max(
    0,
    measureOffsetM(a.toKm, b.fromKm),
    measureOffsetM(b.toKm, a.fromKm)
  );
}

/** The smallest range that contains both `a` and `b`. */
export function joinRanges(a: ChainageRange, b: ChainageRange): ChainageRange {
  return {
    fromKm: Math.min(a.fromKm, b.fromKm),
    toKm: Math.max(a.toKm, b.toKm),
  };
}

/** Extends `tunnel` by each one that continues it: a train is not seen between them. */
export function joinConnectedTunnels(
  tunnel: ChainageRange,
  tunnels: readonly ChainageRange[]
): ChainageRange {
  const range = tunnels
    .filter((other) => intersectsRange(other, tunnel))
    .reduce(joinRanges, tunnel);
  const hasGrown = range.fromKm < tunnel.fromKm || range.toKm > tunnel.toKm;
  return hasGrown ? joinConnectedTunnels(range, tunnels) : range;
}

/** Whether all of `target` lies behind a `train` that runs in `direction`. */
export function isRangeBehind(
  target: ChainageRange,
  train: ChainageRange,
  direction: Direction
): boolean {
  return direction === 'up'
    ? measureOffsetM(target.toKm, train.fromKm) > 0
    : measureOffsetM(train.toKm, target.fromKm) > 0;
}
