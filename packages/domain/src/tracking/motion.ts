import {
  type Direction,
  M_PER_KM,
  measureOffsetM,
  MS_PER_HOUR,
  MS_PER_SECOND,
} from '../common/index.ts';

const SPEED_INTERVAL_COUNT = 3;
const MIN_SPEED_KMH = 3;
const MAX_SAMPLE_GAP_MS = 60 * MS_PER_SECOND;
const REVERSAL_DISTANCE_M = 30;

export interface MotionSample {
  readonly timeMs: number;
  readonly km: number;
}

export interface Heading {
  readonly direction: Direction;
  /** The furthest chainage reached in `direction`. */
  readonly furthestKm: number;
}

/** The part of a train's history that its next speed and direction depend on. */
export interface MotionHistory {
  /** The newest consecutive fixes outside tunnels, oldest first. */
  readonly samples: readonly MotionSample[];
  readonly heading: Heading | null;
}

/** Signed distance: positive when `toKm` lies ahead of `fromKm` in `direction`. */
export function measureAheadM(
  fromKm: number,
  toKm: number,
  direction: Direction
): number {
  return direction === 'up'
    ? measureOffsetM(fromKm, toKm)
    : measureOffsetM(toKm, fromKm);
}

/** Adds `sample` to the speed window, which restarts after a long gap. */
export function appendSample(
  samples: readonly MotionSample[],
  sample: MotionSample
): MotionSample[] {
  const newest = samples.at(-1);
  if (!newest || sample.timeMs - newest.timeMs > MAX_SAMPLE_GAP_MS) {
    return [sample];
  }
  return [...samples.slice(-SPEED_INTERVAL_COUNT), sample];
}

/** Signed speed across `samples`: positive is up. Null with fewer than two. */
export function measureVelocityKmh(
  samples: readonly MotionSample[]
): number | null {
  const oldest = samples.at(0);
  const newest = samples.at(-1);
  if (!oldest || !newest || oldest === newest) return null;

  const velocityKmh =
    (measureOffsetM(oldest.km, newest.km) * (MS_PER_HOUR / M_PER_KM)) /
    (newest.timeMs - oldest.timeMs);
  return Math.abs(velocityKmh) < MIN_SPEED_KMH ? 0 : velocityKmh;
}

export function updateHeading(
  heading: Heading | null,
  km: number,
  velocityKmh: number | null
): Heading | null {
  if (!heading) {
    if (!velocityKmh) return null;
    return { direction: velocityKmh > 0 ? 'up' : 'down', furthestKm: km };
  }

  const { direction, furthestKm } = heading;
  const advanceM = measureAheadM(furthestKm, km, direction);
  if (advanceM > 0) return { direction, furthestKm: km };
  if (advanceM > -REVERSAL_DISTANCE_M) return heading;
  return { direction: direction === 'up' ? 'down' : 'up', furthestKm: km };
}
