import {
  intersectsRange,
  intersectsTrack,
  measureOffsetM,
} from '../common/index.ts';
import { KMH_PER_M_PER_SECOND, STALE_TIMEOUT_MS } from '../tracking/index.ts';
import { measureGapM, WARNING_DISTANCE_M } from './range-distance.ts';
import type { TrainOccupancy } from './train-occupancy.ts';

/** A smaller difference of two velocities is measurement noise. */
const MIN_CLOSING_SPEED_KMH = 3;
/** A slower approach is coupling. */
const MIN_ALARM_SPEED_KMH = 15;
const MIN_ALARM_DISTANCE_M = 500;
const ALARM_LEAD_TIME_SECONDS = 60;
/** Keeps the warning ahead of the alarm where the alarm distance nears 2 km. */
const WARNING_LEAD_TIME_SECONDS = 75;

export interface ClosingPair {
  /** The train at the lower chainage. */
  readonly lower: TrainOccupancy;
  readonly upper: TrainOccupancy;
  readonly level: 'distant' | 'warning' | 'alarm';
  /** Between the projected ranges. */
  readonly distanceM: number;
  readonly closingSpeedKmh: number;
}

function getAlarmDistanceM(closingSpeedKmh: number): number {
  return Math.max(
    MIN_ALARM_DISTANCE_M,
    (closingSpeedKmh * ALARM_LEAD_TIME_SECONDS) / KMH_PER_M_PER_SECOND
  );
}

function getWarningDistanceM(closingSpeedKmh: number): number {
  return Math.max(
    WARNING_DISTANCE_M,
    (closingSpeedKmh * WARNING_LEAD_TIME_SECONDS) / KMH_PER_M_PER_SECOND
  );
}

/** Two trains that became stale together are compared as they were last seen. */
function mayHaveStopped(train: TrainOccupancy, other: TrainOccupancy): boolean {
  if (train.status !== 'stale') return train.status === 'overdue_in_tunnel';
  const lagMs =
    Date.parse(other.position.time) - Date.parse(train.position.time);
  return other.status !== 'stale' || lagMs > STALE_TIMEOUT_MS;
}

/** A train that may have stopped never counts as moving away from `other`. */
function getApproachSpeedKmh(
  train: TrainOccupancy,
  other: TrainOccupancy,
  sign: 1 | -1
): number {
  const speedKmh = sign * train.position.velocityKmh;
  return mayHaveStopped(train, other) ? Math.max(0, speedKmh) : speedKmh;
}

/** Two trains that entered a tunnel by one portal are ordered by entry time. */
function isLowerTrain(a: TrainOccupancy, b: TrainOccupancy): boolean {
  if (!intersectsRange(a, b)) return a.fromKm < b.fromKm;
  const { direction, km, lastKnownAt } = a.position;
  const sharesPortal =
    a.isEstimated && b.isEstimated && direction === b.position.direction;
  if (!sharesPortal) return km <= b.position.km;
  const isFollowing = lastKnownAt > b.position.lastKnownAt;
  return direction === 'up' ? isFollowing : !isFollowing;
}

/** Null unless `a` and `b` are closing on an intersecting track. */
export function findClosingPair(
  a: TrainOccupancy,
  b: TrainOccupancy
): ClosingPair | null {
  if (!intersectsTrack(a.track, b.track)) return null;
  const [lower, upper] = isLowerTrain(a, b) ? [a, b] : [b, a];
  const lowerSpeedKmh = getApproachSpeedKmh(lower, upper, 1);
  const upperSpeedKmh = getApproachSpeedKmh(upper, lower, -1);
  const alarmSpeedKmh = lowerSpeedKmh + upperSpeedKmh;
  // Without two current positions, a warning does not rely on a train moving away.
  const closingSpeedKmh =
    a.isEstimated || b.isEstimated
      ? Math.max(alarmSpeedKmh, lowerSpeedKmh, upperSpeedKmh)
      : alarmSpeedKmh;
  if (closingSpeedKmh < MIN_CLOSING_SPEED_KMH) return null;

  const distanceM = measureGapM(a.projectedRange, b.projectedRange);
  const pair = { lower, upper, distanceM, closingSpeedKmh };
  if (
    alarmSpeedKmh >= MIN_ALARM_SPEED_KMH &&
    measureGapM(a, b) < getAlarmDistanceM(alarmSpeedKmh)
  ) {
    return { ...pair, level: 'alarm' };
  }
  const isNear = distanceM < getWarningDistanceM(closingSpeedKmh);
  return { ...pair, level: isNear ? 'warning' : 'distant' };
}

/** The pairs at warning or alarm level, found by one sweep along the line. */
export function listClosingPairs(
  trains: readonly TrainOccupancy[]
): ClosingPair[] {
  const maxSpeedKmh = Math.max(
    0,
    ...trains.map((train) => Math.abs(train.position.velocityKmh))
  );
  const searchDistanceM = getWarningDistanceM(2 * maxSpeedKmh);
  const sortedTrains = [...trains].sort(
    (a, b) => a.projectedRange.fromKm - b.projectedRange.fromKm
  );

  const pairs: ClosingPair[] = [];
  let neighbours: TrainOccupancy[] = [];
  for (const train of sortedTrains) {
    neighbours = neighbours.filter(
      ({ projectedRange }) =>
        measureOffsetM(projectedRange.toKm, train.projectedRange.fromKm) <
        searchDistanceM
    );
    for (const neighbour of neighbours) {
      const pair = findClosingPair(neighbour, train);
      if (pair && pair.level !== 'distant') pairs.push(pair);
    }
    neighbours.push(train);
  }
  return pairs;
}
