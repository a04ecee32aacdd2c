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
/** A shorter step backwards can be the noise of two accepted fixes. */
const MIN_REVERSING_STEP_M = 10;

interface MotionSample {
  readonly timeMs: number;
  readonly km: number;
}

interface Heading {
  readonly direction: Direction;
  /** The furthest chainage reached in `direction`. */
  readonly furthestKm: number;
}

/** The part of a train's history that its next speed and direction depend on. */
export interface MotionHistory {
  /** The newest consecutive fixes outside tunnels, oldest first. */
  readonly samples: readonly MotionSample[];
  /** The longer window behind `TrainPosition.velocityKmh`; it never restarts. */
  readonly velocitySamples: readonly MotionSample[];
  readonly heading: Heading | null;
}

export const EMPTY_MOTION: MotionHistory = {
  samples: [],
  velocitySamples: [],
  heading: null,
};

export function reverseDirection(direction: Direction): Direction {
  return direction === 'up' ? 'down' : 'up';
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
  return { direction: reverseDirection(direction), furthestKm: km };
}

/** Whether the train moves against its heading, short of a full reversal. */
export function isReversing({ samples, heading }: MotionHistory): boolean {
  const previous = samples.at(-2);
  const newest = samples.at(-1);
  if (!heading || !previous || !newest) return false;

  const { direction, furthestKm } = heading;
  if (measureAheadM(furthestKm, newest.km, direction) === 0) return false;

  // With sparse fixes, the smoothed velocity lags behind the newest step.
  const stepM = measureAheadM(previous.km, newest.km, direction);
  if (stepM <= -MIN_REVERSING_STEP_M) return true;
  const velocityKmh = measureVelocityKmh(samples) ?? 0;
  return direction === 'up' ? velocityKmh < 0 : velocityKmh > 0;
}
